from fastapi import APIRouter

from gable.schemas.reference_data import REFERENCE_DATA, ReferenceData

router = APIRouter(tags=["reference data"])


@router.get("/reference-data")
async def get_reference_data() -> ReferenceData:
    return REFERENCE_DATA
