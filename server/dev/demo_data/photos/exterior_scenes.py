from dev.demo_data.photos.canvas import FULL_FRAME, Canvas
from dev.demo_data.photos.surfaces import (
    MOSS,
    MOULD,
    WHITE,
    draw_bricks,
    draw_door,
    draw_lawn,
    draw_pipe,
    draw_sky,
    draw_window,
)


def draw_dwelling(canvas: Canvas, *, storey_count: int) -> None:
    eaves = 102 - storey_count * 30
    draw_sky(canvas)
    draw_lawn(canvas, 100)
    draw_bricks(canvas, (102, eaves - 30, 112, eaves - 10), 5)
    draw_bricks(canvas, (28, eaves, 132, 104), 5)
    for row in range(8):
        y, inset = eaves - 22 + row * 2.8, 21 - row * 3
        canvas.draw_tiles((24 + inset, y, 136 - inset, y + 2.8), (4, 2.9), "#5d5754", "#37322f")
    canvas.draw_solid((24, eaves, 136, eaves + 2), WHITE)
    for storey in range(storey_count):
        for left in (37, 97):
            draw_window(canvas, (left, 79 - storey * 29, left + 26, 94 - storey * 29), 3)
    draw_door(canvas, (74, 80, 86, 104), "#24507e")
    canvas.draw_polygon([(73, 104), (87, 104), (94, 120), (66, 120)], "#b5b1a7")
    for left in (-14, 124):
        canvas.draw_stain((left, 70, left + 52, 120), "#2d4d22", 0.5)


def draw_block(canvas: Canvas) -> None:
    draw_sky(canvas)
    draw_lawn(canvas, 104)
    canvas.draw_tiles((14, 20, 146, 108), (5, 1.9), "#c09a6b", "#cfc3b0")
    canvas.draw_solid((68, 20, 92, 108), "#dedbd2")
    canvas.draw_solid((12, 17, 148, 21), "#55595c")
    for top in (28, 55, 82):
        for left in (20, 45, 97, 122):
            draw_window(canvas, (left, top, left + 18, top + 14))
    for top in (30, 56):
        draw_window(canvas, (74, top, 86, top + 16), 1)
    draw_door(canvas, (74, 86, 86, 108), "#2f5d46")
    canvas.draw_solid((66, 81, 94, 84), "#55595c")


def draw_roof(canvas: Canvas) -> None:
    draw_sky(canvas)
    canvas.draw_tiles((0, 24, 160, 120), (13, 10), "#8a5643", "#33211b")
    for top in range(24, 120, 10):
        canvas.draw_gradient((0, top, 160, top + 4), "#00000080", 180)
    canvas.draw_tiles((0, 18, 160, 25), (24, 7.2), "#7a4a3a", "#a59c8e")
    canvas.draw_stain((-10, 66, 70, 130), MOSS, 0.7)
    for left, top in ((78, 64), (91, 64), (84.5, 54)):
        canvas.draw_box((left, top, left + 13, top + 10), "#17130f")
        canvas.draw_box((left, top + 4, left + 13, top + 6), "#9a7d52")
    canvas.draw_polygon([(90, 78), (104, 74), (108, 89), (94, 93)], "#00000080")
    canvas.draw_polygon([(89, 76), (102, 72), (106, 87), (93, 91)], "#a56a52")


def draw_chimney(canvas: Canvas) -> None:
    draw_sky(canvas)
    canvas.draw_tiles((0, 88, 160, 120), (11, 7), "#605a58", "#2c2827")
    for left in (62, 85):
        draw_pipe(canvas, (left, 13, left + 12, 32), "#c47a4d")
        canvas.draw_box((left - 1, 11, left + 13, 14), "#a8633c", 1)
    draw_bricks(canvas, (54, 36, 106, 100), 13)
    draw_bricks(canvas, (51, 31, 109, 40), 13)
    canvas.draw_gradient((54, 40, 106, 52), "#00000080", 180)
    canvas.draw_solid((51, 96, 109, 104), "#8b9196")
    canvas.draw_stain((54, 38, 96, 78), "#1e1a1490", 0.5)
    canvas.draw_crack((90, 40), (76, 84), 0.7)


def draw_gutter(canvas: Canvas) -> None:
    draw_bricks(canvas)
    canvas.draw_stain((44, 10, 92, 150), "#1f2a16b8", 0.3)
    canvas.draw_tiles((0, 0, 160, 24), (14, 8), "#605a58", "#2c2827")
    canvas.draw_gradient((0, 40, 160, 58), "#00000090", 180)
    canvas.draw_solid((-2, 24, 162, 41), "#e6e2d6")
    canvas.draw_stain((30, 30, 110, 43), "#54402ae0", 0.6)
    draw_pipe(canvas, (122, 30, 130, 122), "#2b2d30")
    canvas.draw_solid((120, 74, 132, 78), "#232527")
    canvas.draw_line([(-2, 26), (68, 31), (162, 26)], "#232527", 8)
    canvas.draw_line([(-2, 23), (68, 28), (162, 23)], "#63676b", 0.9)
    canvas.draw_solid((64, 26, 72, 36), "#34373a", 1)
    canvas.draw_stain((40, 17, 96, 31), "#55702a", 0.7)


def draw_cracked_bricks(canvas: Canvas) -> None:
    draw_bricks(canvas, length=24)
    canvas.paint_mask(FULL_FRAME, "#3a201438", canvas.generate_noise((320, 240), 1))
    canvas.draw_stain((70, 60, 180, 140), "#e8e2d660", 0.6)
    canvas.draw_crack((44, -2), (80, 60), 1.2)
    canvas.draw_crack((80, 60), (122, 116), 0.7)


def draw_render(canvas: Canvas) -> None:
    draw_bricks(canvas, length=16)
    upper_edge = [(44, 62), (52, 46), (66, 44), (74, 35), (98, 39), (106, 52), (118, 62)]
    lower_edge = [(44, 62), (50, 77), (64, 80), (72, 91), (95, 86), (110, 76), (118, 62)]
    canvas.draw_line(upper_edge, "#00000080", 4)
    canvas.draw_polygon([(0, 0), (0, 62), *upper_edge, (160, 62), (160, 0)], "#ded6c3")
    canvas.draw_polygon([(0, 120), (0, 62), *lower_edge, (160, 62), (160, 120)], "#ded6c3")
    canvas.paint_mask(FULL_FRAME, "#4a403048", canvas.generate_noise((320, 240), 1))
    canvas.draw_stain((-20, 92, 180, 150), "#4c552f70", 0.4)
    canvas.draw_crack((98, 39), (128, 0))
    canvas.draw_crack((50, 77), (12, 104))


def draw_failed_window(canvas: Canvas) -> None:
    draw_bricks(canvas)
    canvas.draw_box((20, 12, 140, 20), "#b9b4a8")
    draw_window(canvas, (26, 20, 134, 94))
    canvas.draw_stain((31, 42, 78, 92), "#e9eef0b8", 0.25)
    canvas.draw_stain((24, 86, 110, 99), MOULD, 0.85)
    canvas.draw_line([(128, 52), (112, 68), (106, 88)], "#eef4f7", 0.3)
    canvas.draw_line([(112, 68), (128, 76)], "#eef4f7", 0.3)


def draw_entrance(canvas: Canvas, *, colour: str) -> None:
    draw_bricks(canvas, length=10)
    canvas.draw_tiles((0, 108, 160, 120), (30, 7), "#a5a299", "#5f5d55")
    draw_door(canvas, (58, 12, 102, 106), colour)
    canvas.draw_stain((56, 94, 104, 112), "#a08d6ce0", 0.7)
    canvas.draw_solid((50, 106, 110, 113), "#bdb9ae")
    canvas.draw_solid((114, 26, 123, 39), "#f3ead0", 3)


def draw_fence(canvas: Canvas) -> None:
    draw_sky(canvas)
    canvas.draw_stain((30, -10, 150, 110), "#36582a", 0.5)
    draw_lawn(canvas, 78)
    for top in (42, 84):
        canvas.draw_solid((-2, top, 162, top + 5), "#6b5238")
    canvas.draw_tiles((0, 30, 72, 102), (8, 73), "#96754f", "#3d2e1e")
    canvas.draw_tiles((104, 30, 160, 102), (8, 73), "#96754f", "#3d2e1e")
    canvas.draw_polygon([(84, 33), (91, 36), (81, 104), (73, 102)], "#86673f")
    canvas.draw_polygon([(84, 108), (140, 104), (144, 109), (86, 114)], "#8f7149")
    for left in (22, 128):
        draw_pipe(canvas, (left, 25, left + 7, 104), "#b9b6ac")
    canvas.draw_stain((-20, 84, 80, 112), MOSS, 0.6)


def draw_path(canvas: Canvas) -> None:
    draw_lawn(canvas, 0)
    canvas.paint_mask(FULL_FRAME, "#557a30e0", canvas.generate_noise((300, 120), 1))
    canvas.draw_tiles((34, 0, 126, 120), (46, 32), "#aeaba1", "#3c4128")
    canvas.paint_mask((34, 0, 126, 120), "#38342c40", canvas.generate_noise((200, 260), 1))
    canvas.draw_solid((79, 61, 126, 94), "#bdbab0")
    canvas.draw_stain((24, 14, 76, 52), MOSS, 0.7)
    canvas.draw_crack((36, 70), (78, 92), 0.7)
    canvas.draw_crack((96, 62), (110, 93))


def draw_gully(canvas: Canvas) -> None:
    draw_bricks(canvas, length=20)
    canvas.draw_tiles((0, 68, 160, 120), (54, 19), "#a5a299", "#55534a")
    canvas.draw_stain((30, 36, 130, 92), MOSS, 0.5)
    canvas.draw_stain((8, 66, 152, 124), "#343a36d0", 0.02)
    canvas.draw_solid((60, 78, 100, 102), "#44403b")
    for left in range(63, 97, 5):
        canvas.draw_box((left, 81, left + 2.5, 99), "#0f0e0d", 1)
    canvas.draw_stain((54, 84, 96, 108), "#7a5526", 0.6)
    draw_pipe(canvas, (74, -2, 86, 80), "#2b2d30")
    canvas.draw_solid((71, 28, 89, 33), "#232527")


def draw_store(canvas: Canvas) -> None:
    draw_sky(canvas)
    canvas.draw_tiles((0, 56, 160, 100), (6, 45), "#96754f", "#3d2e1e")
    draw_lawn(canvas, 96)
    draw_bricks(canvas, (34, 34, 126, 106), 8)
    canvas.draw_stain((70, 26, 128, 64), "#1f2a16a0", 0.4)
    canvas.draw_solid((29, 28, 131, 35), "#3d3d3f")
    canvas.draw_box((44, 44, 76, 106), WHITE)
    canvas.draw_tiles((46, 46, 74, 106), (4.7, 61), "#3e6b52", "#1d3327")
    canvas.draw_stain((42, 92, 78, 112), "#59452c", 0.6)
    draw_window(canvas, (90, 54, 114, 72))
