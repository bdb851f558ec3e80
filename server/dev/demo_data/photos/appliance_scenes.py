from dev.demo_data.photos.canvas import Canvas, inset_box
from dev.demo_data.photos.surfaces import (
    CHROME,
    COPPER,
    RUST,
    WATER,
    WHITE,
    draw_floor,
    draw_pipe,
    draw_plaster,
)


def draw_boiler(canvas: Canvas) -> None:
    draw_plaster(canvas)
    canvas.draw_stain((52, 76, 112, 132), WATER)
    draw_pipe(canvas, (72, -2, 88, 16), WHITE)
    for left in range(60, 100, 9):
        draw_pipe(canvas, (left, 86, left + 2.6, 122), COPPER)
        canvas.draw_solid((left - 1, 95, left + 3.6, 99), "#c2a24d")
    canvas.draw_solid((50, 13, 110, 90), WHITE, 3)
    canvas.draw_gradient((90, 15, 110, 88), "#00000018", 90)
    canvas.draw_box((53, 70, 107, 86), "#c9cdd0", 2)
    canvas.draw_box((72, 74, 88, 82), "#1d3540", 1)
    canvas.draw_ellipse((78.5, 76.5, 81.5, 79.5), "#ff4a38")
    for left in (58, 94):
        canvas.draw_solid((left, 74, left + 8, 82), WHITE, 4)


def draw_radiator(canvas: Canvas) -> None:
    draw_plaster(canvas, "#dfe5ea")
    draw_floor(canvas)
    for left in (16, 141):
        draw_pipe(canvas, (left, 80, left + 2.4, 108), COPPER)
    canvas.draw_solid((16, 79, 144, 82), CHROME)
    canvas.draw_solid((13.5, 67, 21, 80), WHITE, 2)
    canvas.draw_solid((24, 26, 138, 86), WHITE, 2)
    for left in range(28, 134, 6):
        canvas.draw_gradient((left, 30, left + 3.5, 82), "#00000048", 270)
    canvas.draw_stain((24, 74, 104, 90), RUST, 0.6)


def draw_cylinder(canvas: Canvas) -> None:
    draw_plaster(canvas, "#cfc6b4")
    draw_floor(canvas, 108)
    draw_pipe(canvas, (78, -2, 81, 20), COPPER)
    canvas.draw_line([(104, 94), (126, 94), (126, -2)], COPPER, 2.6)
    canvas.draw_line([(56, 66), (34, 66), (34, 110)], COPPER, 2.6)
    canvas.draw_solid((52, 16, 108, 70), "#8fb58a", 22)
    canvas.draw_box((52, 40, 108, 112), "#8fb58a", 2)
    canvas.draw_stain((56, 20, 74, 116), "#ffffff30", 0)
    canvas.draw_solid((72, 70, 86, 84), "#33363a", 7)
    canvas.draw_solid((62, 44, 82, 56), WHITE)
    canvas.draw_stain((90, 82, 120, 116), RUST, 0.5)


def draw_socket(canvas: Canvas) -> None:
    draw_plaster(canvas)
    canvas.draw_solid((28, 30, 132, 90), WHITE, 4)
    for centre in (54, 106):
        canvas.draw_box((centre - 2, 52, centre + 2, 61), "#191715")
        for offset in (-12, 4):
            canvas.draw_box((centre + offset, 70, centre + offset + 8, 74), "#191715")
    for left in (69, 83):
        canvas.draw_solid((left, 37, left + 8, 50), WHITE, 1)
        canvas.draw_box((left + 1.5, 37.5, left + 6, 39), "#cf3a2a")
    for left in (32, 124):
        canvas.draw_ellipse((left, 58, left + 4, 62), CHROME)
    canvas.draw_stain((90, 36, 138, 92), "#6b3d1490")
    canvas.draw_stain((102, 58, 126, 84), "#17100ae0")
    canvas.draw_crack((112, 72), (96, 31), 0.4)


def draw_consumer_unit(canvas: Canvas) -> None:
    draw_plaster(canvas)
    for left in (48, 58, 66, 92, 104):
        draw_pipe(canvas, (left, -2, left + 3, 34), "#9a9c9e")
    canvas.draw_solid((20, 30, 140, 92), "#e9e2c9", 3)
    canvas.draw_box((28, 48, 132, 74), "#1c1a18", 1)
    canvas.draw_box((30, 66, 130, 69), COPPER)
    for left in (29, 39, 49, 59, 69, 99, 111, 121):
        canvas.draw_solid((left, 49, left + 9.6, 73), WHITE)
        canvas.draw_solid((left + 2, 57, left + 8, 64), "#c9301f" if left > 110 else "#2b2d30")
    canvas.draw_tiles((28, 78, 132, 84), (10.4, 6.4), "#fbfaf5", "#8f8b80", is_masonry=False)
    canvas.draw_polygon([(30, 44), (35, 35), (40, 44)], "#f0c419")


def draw_fan(canvas: Canvas) -> None:
    draw_plaster(canvas, "#e3ebea")
    canvas.draw_stain((10, -24, 170, 50), "#1b201790", 0.85)
    canvas.draw_solid((44, 24, 116, 96), "#efead8", 5)
    canvas.draw_ellipse((52, 32, 108, 88), "#24211d")
    for top in range(35, 88, 6):
        canvas.draw_box((50, top, 110, top + 3), "#efead8")
    canvas.draw_stain((48, 34, 112, 94), "#6a6050c0", 0.7)
    canvas.draw_line([(108, 96), (108, 116)], "#c9c2ac", 0.6)


def draw_smoke_alarm(canvas: Canvas) -> None:
    draw_plaster(canvas, "#f1f0ea")
    body = (44, 24, 116, 96)
    canvas.draw_solid(body, "#eadfbd", 36)
    for margin, colour in ((8, "#5d5644"), (10, "#eadfbd"), (13, "#5d5644"), (15, "#eadfbd")):
        canvas.draw_ellipse(inset_box(body, margin), colour)
    canvas.draw_line([(80, 28), (80, 92)], "#eadfbd", 4)
    canvas.draw_line([(48, 60), (112, 60)], "#eadfbd", 4)
    canvas.draw_solid(inset_box(body, 26), "#f3ecd4", 10)
    canvas.draw_ellipse((92, 66, 95, 69), "#7d2a20")


def draw_carbon_monoxide_alarm(canvas: Canvas) -> None:
    draw_plaster(canvas)
    canvas.draw_solid((38, 34, 122, 86), WHITE, 8)
    for top in range(44, 66, 4):
        canvas.draw_box((47, top, 72, top + 1.6), "#4b4944", 0.8)
    for top, colour in ((44, "#4d7d55"), (52, "#ffb81f"), (60, "#8a3a30")):
        canvas.draw_ellipse((88, top, 92, top + 4), colour)
        canvas.draw_box((95, top + 1.4, 112, top + 2.6), "#9a9891")
    canvas.draw_solid((66, 71, 94, 80), "#d9dbdc", 4)
