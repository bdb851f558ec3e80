from fastapi import APIRouter

router = APIRouter(tags=["bulk work"])
