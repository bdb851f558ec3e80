from collections.abc import Callable, Mapping
from functools import cache, partial
from pathlib import Path

from dev.demo_data.photos import appliance_scenes, exterior_scenes, room_scenes
from dev.demo_data.photos.canvas import Canvas
from gable.features.photos.images import resize_jpeg
from gable.features.photos.schemas import PhotoSize
from gable.features.photos.storage import THUMBNAIL_LONG_EDGE, get_photo_path

# A scene for each kind of building, element key and DampCause.
SCENES: dict[str, Callable[[Canvas], None]] = {
    "house": partial(exterior_scenes.draw_dwelling, storey_count=2),
    "bungalow": partial(exterior_scenes.draw_dwelling, storey_count=1),
    "block": exterior_scenes.draw_block,
    "roof_covering": exterior_scenes.draw_roof,
    "roof_structure": room_scenes.draw_loft,
    "chimney": exterior_scenes.draw_chimney,
    "fascias_and_soffits": exterior_scenes.draw_gutter,
    "gutters_and_downpipes": exterior_scenes.draw_gutter,
    "wall_structure": exterior_scenes.draw_cracked_bricks,
    "wall_finish": exterior_scenes.draw_render,
    "windows": exterior_scenes.draw_failed_window,
    "front_door": partial(exterior_scenes.draw_entrance, colour="#8c2a28"),
    "rear_door": partial(exterior_scenes.draw_entrance, colour="#39604a"),
    "kitchen": room_scenes.draw_kitchen,
    "bathroom": room_scenes.draw_bathroom,
    "separate_wc": room_scenes.draw_toilet,
    "internal_finishes": room_scenes.draw_cracked_plaster,
    "internal_doors_and_stairs": room_scenes.draw_stairs,
    "heat_source": appliance_scenes.draw_boiler,
    "radiators_and_pipework": appliance_scenes.draw_radiator,
    "hot_water_cylinder": appliance_scenes.draw_cylinder,
    "loft_insulation": room_scenes.draw_loft,
    "wiring": appliance_scenes.draw_socket,
    "consumer_unit": appliance_scenes.draw_consumer_unit,
    "extractor_fans": appliance_scenes.draw_fan,
    "smoke_alarms": appliance_scenes.draw_smoke_alarm,
    "carbon_monoxide_alarm": appliance_scenes.draw_carbon_monoxide_alarm,
    "fences_and_gates": exterior_scenes.draw_fence,
    "paths_and_drives": exterior_scenes.draw_path,
    "drainage": exterior_scenes.draw_gully,
    "outbuildings": exterior_scenes.draw_store,
    "condensation": room_scenes.draw_condensation,
    "penetrating": room_scenes.draw_penetrating_damp,
    "rising": room_scenes.draw_rising_damp,
    "leak": room_scenes.draw_leak,
}


@cache
def render_scene(scene: str) -> dict[PhotoSize, bytes]:
    canvas = Canvas(seed=scene)
    SCENES[scene](canvas)
    jpeg_bytes = canvas.encode_jpeg()
    return {"full": jpeg_bytes, "thumbnail": resize_jpeg(jpeg_bytes, long_edge=THUMBNAIL_LONG_EDGE)}


def render_all_scenes() -> None:
    for scene in SCENES:
        render_scene(scene)


def write_photo_files(photo_directory: Path, scenes_by_remote_key: Mapping[str, str]) -> None:
    """Write each scene once, and hard-link it for every other key."""
    first_paths: dict[tuple[str, PhotoSize], Path] = {}
    for remote_key, scene in scenes_by_remote_key.items():
        for size, jpeg_bytes in render_scene(scene).items():
            path = get_photo_path(photo_directory, remote_key, size)
            path.parent.mkdir(parents=True, exist_ok=True)
            # The keys are seeded, so an earlier load may have left this file.
            path.unlink(missing_ok=True)
            if first_path := first_paths.get((scene, size)):
                path.hardlink_to(first_path)
            else:
                path.write_bytes(jpeg_bytes)
                first_paths[scene, size] = path
