from dev.demo_data.photos.canvas import FULL_FRAME, Canvas
from dev.demo_data.photos.surfaces import (
    CHROME,
    MOULD,
    RUST,
    WATER,
    WHITE,
    draw_floor,
    draw_plaster,
    draw_window,
)


def draw_loft(canvas: Canvas) -> None:
    canvas.draw_box(FULL_FRAME, "#2b2622")
    canvas.draw_stain((10, 0, 150, 110), "#7d705c70", 0)
    for half_span, apex, width, colour in (
        (44, 46, 2.5, "#6f5636"),
        (64, 30, 3.5, "#8d6e45"),
        (90, 10, 5, "#ad8856"),
        (126, -18, 7, "#c39c66"),
    ):
        canvas.draw_line([(80 - half_span, 92), (80, apex), (80 + half_span, 92)], colour, width)
    canvas.draw_stain((96, 24, 146, 74), "#17120cd0", 0.4)
    canvas.draw_box((0, 88, 160, 120), "#4f463b")
    for left in (-20, 22, 100):
        canvas.draw_stain((left, 80, left + 76, 128), "#d3b25f", 0.4)
    for offset in range(-3, 4):
        canvas.draw_line([(80 + offset * 18, 88), (80 + offset * 40, 122)], "#94744a", 2.5)


def draw_kitchen(canvas: Canvas) -> None:
    canvas.draw_tiles(FULL_FRAME, (9, 9), "#e9ece6", "#b9b8ae", is_masonry=False)
    canvas.draw_box((0, 66, 160, 120), "#2f2820")
    draw_window(canvas, (56, 4, 104, 40))
    for left in (-4, 22, 112, 138):
        canvas.draw_solid((left, -2, left + 25.5, 32), "#d9bd8e")
        canvas.draw_solid((left + 8, 26, left + 18, 27.6), CHROME)
    for left in (0, 32, 96, 128):
        canvas.draw_solid((left, 70, left + 31, 79), "#d9bd8e")
        canvas.draw_solid((left, 80, left + 31, 113), "#d9bd8e")
        canvas.draw_solid((left + 10, 74, left + 22, 75.6), CHROME)
    canvas.draw_polygon([(65, 72), (93, 78), (87, 118), (59, 112)], "#c9ab79")
    canvas.draw_line([(73, 80), (84, 82.4)], CHROME, 1.4)
    canvas.draw_solid((-2, 63, 162, 69), "#55524f")
    canvas.draw_solid((56, 61.5, 106, 64), CHROME)
    canvas.draw_line([(80, 62), (80, 49), (83, 46), (88, 46), (90, 51)], "#8c9398", 1.8)
    canvas.draw_stain((92, 58, 136, 82), "#5c3d1cc0", 0.5)


def draw_bathroom(canvas: Canvas) -> None:
    canvas.draw_tiles(FULL_FRAME, (14, 14), "#dcebee", "#a9b2b0", is_masonry=False)
    canvas.draw_stain((10, 56, 170, 84), MOULD, 0.75)
    canvas.draw_crack((98, 14), (116, 44), 0.3)
    canvas.draw_solid((22, 10, 40, 36), WHITE, 3)
    canvas.draw_ellipse((27, 22, 35, 30), CHROME)
    canvas.draw_line([(31, 36), (33, 52), (42, 56), (50, 48), (52, 8)], "#8c9398", 1.2)
    canvas.draw_ellipse((48, 4, 61, 11), CHROME)
    for left in (18, 30):
        canvas.draw_line([(left, 72), (left, 64), (left + 6, 64)], "#8c9398", 2.4)
    canvas.draw_tiles((0, 110, 160, 120), (24, 11), "#73787b", "#4d5153")
    canvas.draw_solid((6, 76, 164, 112), "#ecebe5")
    canvas.draw_solid((16, 85, 152, 105), "#f1f0eb", 2)
    canvas.draw_solid((3, 71, 166, 78), WHITE, 3)
    canvas.draw_stain((92, 70, 112, 80), RUST, 0.5)


def draw_toilet(canvas: Canvas) -> None:
    draw_plaster(canvas, "#dbe6dc")
    draw_floor(canvas, 96)
    canvas.draw_stain((36, 92, 136, 122), "#33241490", 0.05)
    canvas.draw_solid((58, 20, 102, 58), WHITE, 4)
    canvas.draw_solid((56, 17, 104, 23), WHITE, 2)
    canvas.draw_solid((90, 28, 99, 30.5), CHROME, 1)
    canvas.draw_solid((68, 56, 92, 110), "#e6e5df", 5)
    canvas.draw_ellipse((57, 54, 103, 94), "#d5d4cd")
    canvas.draw_ellipse((57, 53, 102, 92), "#eeede8")
    canvas.draw_ellipse((55, 57, 105, 77), "#b9b8b1")
    canvas.draw_ellipse((55, 55, 105, 75), WHITE)


def draw_cracked_plaster(canvas: Canvas) -> None:
    draw_plaster(canvas)
    draw_floor(canvas)
    canvas.draw_stain((54, 26, 116, 76), "#b9937a", 0.1)
    canvas.draw_stain((68, 38, 102, 64), "#857a6e", 0.4)
    canvas.draw_crack((52, -2), (84, 50), 0.4)
    canvas.draw_crack((84, 50), (118, 95), 0.3)
    canvas.draw_solid((20, 36, 32, 48), WHITE, 1)
    canvas.draw_solid((24.5, 39.5, 27.5, 44.5), WHITE)


def draw_stairs(canvas: Canvas) -> None:
    draw_plaster(canvas)
    for step in range(11):
        left, top = step * 15, 112 - step * 8
        canvas.draw_box((left, top, 160, 120), "#e2ded3")
        canvas.draw_solid((left - 1.5, top - 1, left + 16, top + 2), "#7b5b3c")
        if step not in (5, 6):
            for offset in (3, 10):
                baluster_top = top - 38 - offset / 2
                canvas.draw_solid((left + offset, baluster_top, left + offset + 2.4, top), WHITE)
    canvas.draw_line([(-4, 78), (164, -12)], "#00000030", 5)
    canvas.draw_line([(-4, 75), (164, -14)], "#6b4628", 4.5)


def draw_ceiling_corner(canvas: Canvas) -> None:
    draw_plaster(canvas)
    canvas.draw_polygon([(88, 38), (160, 18), (160, 120), (88, 120)], "#d2c7b0")
    canvas.draw_gradient((68, 30, 88, 120), "#00000020", 90)
    canvas.draw_polygon([(0, 0), (160, 0), (160, 18), (88, 38), (0, 22)], WHITE)
    canvas.draw_line([(0, 22), (88, 38), (160, 18)], "#e3e0d6", 2.4)


def draw_condensation(canvas: Canvas) -> None:
    draw_ceiling_corner(canvas)
    draw_window(canvas, (-8, 54, 40, 108))
    canvas.draw_stain((30, 4, 150, 90), "#5a604440", 0.3)
    canvas.draw_stain((24, 16, 156, 58), "#1b2017a0", 0.85)
    canvas.draw_stain((70, 14, 108, 116), "#1b2017a0", 0.85)
    canvas.draw_stain((68, 24, 110, 58), MOULD, 0.6)


def draw_penetrating_damp(canvas: Canvas) -> None:
    draw_plaster(canvas, "#e6e6dc")
    canvas.draw_stain((40, -10, 160, 110), WATER, 0.04)
    canvas.draw_stain((58, 10, 132, 88), WATER, 0.1)
    canvas.draw_stain((62, 36, 108, 90), "#1b2017b0", 0.85)
    draw_window(canvas, (6, 12, 68, 68))
    draw_floor(canvas, 108)


def draw_rising_damp(canvas: Canvas) -> None:
    draw_plaster(canvas)
    canvas.draw_stain((-50, 44, 210, 150), WATER, 0.05)
    canvas.draw_stain((-30, 62, 190, 140), WATER, 0.2)
    canvas.draw_stain((4, 54, 150, 76), "#fffdf4c0", 0.85)
    draw_floor(canvas)
    canvas.draw_stain((30, 88, 120, 106), "#1b2017b0", 0.8)


def draw_leak(canvas: Canvas) -> None:
    draw_ceiling_corner(canvas)
    for margin in (0, 8, 15):
        canvas.draw_stain(
            (14 + margin * 2, -12 + margin, 134 - margin * 2, 48 - margin), WATER, 0.03
        )
    for left in (48, 62, 72):
        canvas.draw_stain((left, 8, left + 12, 60 + left), WATER, 0.1)
    canvas.draw_crack((50, 12), (96, 22), 0.3)
