"""Drawing primitives on a grid of 160 × 120 units."""

from collections.abc import Sequence
from io import BytesIO
from random import Random

from PIL import Image, ImageChops, ImageColor, ImageDraw, ImageFilter

# Left, top, right, bottom.
Box = tuple[float, float, float, float]
Point = tuple[float, float]

FULL_FRAME: Box = (0, 0, 160, 120)
PIXELS_PER_UNIT = 7
OUTPUT_SIZE = (960, 720)


def scale_values(values: Sequence[float]) -> list[int]:
    return [round(value * PIXELS_PER_UNIT) for value in values]


def scale_points(points: Sequence[Point]) -> list[int]:
    return scale_values([value for point in points for value in point])


def inset_box(box: Box, margin: float) -> Box:
    left, top, right, bottom = box
    return (left + margin, top + margin, right - margin, bottom - margin)


class Canvas:
    def __init__(self, seed: str) -> None:
        self.random = Random(seed)
        width, height = scale_values(FULL_FRAME[2:])
        self.image = Image.new("RGB", (width, height))
        self.draw = ImageDraw.Draw(self.image, "RGBA")

    def draw_box(self, box: Box, colour: str, radius: float = 0) -> None:
        self.draw.rounded_rectangle(scale_values(box), radius * PIXELS_PER_UNIT, colour)

    def draw_ellipse(self, box: Box, colour: str) -> None:
        self.draw.ellipse(scale_values(box), colour)

    def draw_polygon(self, points: Sequence[Point], colour: str) -> None:
        self.draw.polygon(scale_points(points), colour)

    def draw_line(self, points: Sequence[Point], colour: str, width: float) -> None:
        self.draw.line(scale_points(points), colour, round(width * PIXELS_PER_UNIT), "curve")

    def paint_mask(self, box: Box, colour: str, mask: Image.Image) -> None:
        """Paint `colour` through `mask`, stretched over `box`. An alpha in `colour` scales it."""
        left, top, right, bottom = scale_values(box)
        red, green, blue, alpha = (*ImageColor.getrgb(colour), 255)[:4]
        scaled_mask = mask.point(lambda value: value * alpha // 255).resize(
            (right - left, bottom - top), Image.Resampling.BILINEAR
        )
        self.image.paste((red, green, blue), (left, top), scaled_mask)

    def draw_gradient(self, box: Box, colour: str, angle: int = 0) -> None:
        """Fade `colour` in towards the bottom, or at 90, 180 and 270 the right, top and left."""
        self.paint_mask(box, colour, Image.linear_gradient("L").rotate(angle))

    def draw_solid(self, box: Box, colour: str, radius: float = 0.5) -> None:
        """Draw a box with a soft shadow and a shaded edge."""
        left, top, right, bottom = box
        width, height = round(right - left), round(bottom - top)
        shadow = Image.new("L", (width + 10, height + 10))
        ImageDraw.Draw(shadow).rounded_rectangle((6, 6, width + 5, height + 6), radius, 255)
        self.paint_mask(
            inset_box(box, -5), "#00000070", shadow.filter(ImageFilter.GaussianBlur(1.3))
        )
        self.draw_box(box, colour, radius)
        self.draw_box(box, "#00000030", radius)
        self.draw_box((left, top, right - 0.4, bottom - 0.5), colour, radius)

    def draw_tiles(
        self, box: Box, size: Point, colour: str, joint_colour: str, *, is_masonry: bool = True
    ) -> None:
        """Masonry has staggered rows and uneven colour."""
        left, top, right, bottom = box
        width, height = size
        variation = 0.14 if is_masonry else 0.015
        self.draw_box(box, joint_colour)
        for row in range(int((bottom - top) / height) + 1):
            for column in range(int((right - left) / width) + 2):
                x = left + (column - (row % 2 / 2 if is_masonry else 0)) * width
                y = top + row * height
                tile = (max(x, left), y, min(x + width - 0.5, right), min(y + height - 0.5, bottom))
                brightness = self.random.uniform(1 - variation, 1 + variation)
                fill = tuple(int(value * brightness) for value in ImageColor.getrgb(colour))
                if tile[0] < tile[2] and tile[1] < tile[3]:
                    self.draw.rectangle(scale_values(tile), fill)

    def generate_noise(self, size: tuple[int, int], cell_size: int) -> Image.Image:
        cell_counts = (size[0] // cell_size + 1, size[1] // cell_size + 1)
        values = self.random.randbytes(cell_counts[0] * cell_counts[1])
        return Image.frombytes("L", cell_counts, values).resize(size, Image.Resampling.BICUBIC)

    def draw_stain(self, box: Box, colour: str, speckle: float = 0.15) -> None:
        """Draw an irregular patch. `speckle` near 1 gives spots, and near 0 a smooth blot."""
        left, top, right, bottom = box
        size = (round((right - left) * 3), round((bottom - top) * 3))
        noise = Image.blend(self.generate_noise(size, 22), self.generate_noise(size, 2), speckle)
        distance = Image.radial_gradient("L").resize(size).point(lambda value: value * 1.4)
        mask = ImageChops.subtract(noise.point(lambda value: 90 + value * 0.65), distance, 0.3)
        self.paint_mask(box, colour, mask)

    def draw_crack(self, start: Point, end: Point, width: float = 0.5) -> None:
        step_count = 18
        points = [
            (
                start[0] + (end[0] - start[0]) * step / step_count + self.random.uniform(-1, 1),
                start[1] + (end[1] - start[1]) * step / step_count + self.random.uniform(-1, 1),
            )
            for step in range(step_count + 1)
        ]
        self.draw_line(points, "#00000022", width * 3)
        self.draw_line(points, "#241c17", width)

    def encode_jpeg(self) -> bytes:
        """Add the perspective, uneven light and grain of a handheld camera, and encode."""
        vignette = Image.radial_gradient("L")
        shade = Image.blend(vignette, self.generate_noise(vignette.size, 1), 0.12)
        self.paint_mask(FULL_FRAME, "#120c0840", shade)
        corners = [(0, 0), (0, 115), (155, 115), (155, 0)]
        quad = scale_values([value + self.random.uniform(0, 5) for xy in corners for value in xy])
        photo = self.image.filter(ImageFilter.BoxBlur(0.6)).transform(
            OUTPUT_SIZE, Image.Transform.QUAD, quad, Image.Resampling.BILINEAR
        )
        output = BytesIO()
        photo.save(output, "JPEG", quality=80)
        return output.getvalue()
