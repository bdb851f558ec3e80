"""Backgrounds and fittings that several scenes share."""

from dev.demo_data.photos.canvas import FULL_FRAME, Box, Canvas, inset_box

WHITE = "#f7f6f1"
CHROME = "#aeb4b8"
COPPER = "#b5703f"
RUST = "#83431ad0"
MOULD = "#1b2017e6"
MOSS = "#46591fc0"
WATER = "#6b502866"


def draw_sky(canvas: Canvas) -> None:
    canvas.draw_box(FULL_FRAME, "#86b3e0")
    canvas.draw_gradient(FULL_FRAME, "#f0f5fa")
    canvas.draw_stain((-10, 2, 70, 26), "#ffffff90", 0)
    canvas.draw_stain((90, -6, 180, 20), "#ffffff80", 0)


def draw_bricks(canvas: Canvas, box: Box = FULL_FRAME, length: float = 12) -> None:
    canvas.draw_tiles(box, (length, length / 2.8), "#a85d43", "#bfae9b")


def draw_plaster(canvas: Canvas, colour: str = "#eee5d2") -> None:
    canvas.draw_box(FULL_FRAME, colour)
    canvas.draw_gradient(FULL_FRAME, "#4a3c2830", 90)


def draw_floor(canvas: Canvas, top: float = 104) -> None:
    canvas.draw_tiles((0, top, 160, 120), (64, 4), "#a07c55", "#5f472f")
    canvas.draw_solid((-2, top - 8, 162, top), WHITE)


def draw_lawn(canvas: Canvas, top: float) -> None:
    box = (0, top, 160, 120)
    canvas.draw_box(box, "#739647")
    canvas.paint_mask(box, "#27451ab0", canvas.generate_noise((320, 20), 1))


def draw_pipe(canvas: Canvas, box: Box, colour: str) -> None:
    canvas.draw_solid(box, colour)
    canvas.draw_gradient(box, "#ffffff50", 270)
    canvas.draw_gradient(box, "#00000060", 90)


def draw_window(canvas: Canvas, box: Box, pane_count: int = 2) -> None:
    left, top, right, bottom = box
    frame_width = (bottom - top) / 14
    pane_width = (right - left - frame_width) / pane_count
    canvas.draw_solid(box, WHITE)
    for index in range(pane_count):
        pane_left = left + index * pane_width
        pane = inset_box(
            (pane_left, top, pane_left + pane_width + frame_width, bottom), frame_width
        )
        canvas.draw_box(inset_box(pane, -0.3), "#2a3238")
        canvas.draw_gradient(pane, "#b4d0e6e0", 180)
    canvas.draw_solid((left - 1.5, bottom, right + 1.5, bottom + frame_width + 0.8), "#dcd8cd")


def draw_door(canvas: Canvas, box: Box, colour: str) -> None:
    left, top, right, bottom = box
    unit_x, unit_y = (right - left) / 20, (bottom - top) / 20

    def locate_part(x1: float, y1: float, x2: float, y2: float) -> Box:
        return (left + x1 * unit_x, top + y1 * unit_y, left + x2 * unit_x, top + y2 * unit_y)

    canvas.draw_solid(locate_part(-1.5, -0.7, 21.5, 20), WHITE)
    canvas.draw_box(box, colour)
    for x in (3, 11):
        canvas.draw_box(locate_part(x, 2, x + 6, 9), "#39464f")
        canvas.draw_gradient(locate_part(x, 2, x + 6, 9), "#c5dbe8d0", 180)
        canvas.draw_solid(locate_part(x, 12.5, x + 6, 18), colour)
    canvas.draw_box(locate_part(6.5, 10.2, 13.5, 11.2), CHROME)
    canvas.draw_box(locate_part(18, 9, 19, 12), CHROME)
    canvas.draw_box(locate_part(15.6, 9.8, 19, 10.2), "#d5d9dc")
