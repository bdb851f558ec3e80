from fastapi import APIRouter

router = APIRouter(tags=["hazard cases"])
