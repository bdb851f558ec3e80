from fastapi import APIRouter, Depends

from gable.authorization.dependencies import authenticate_request
from gable.features.auth.router import router as auth_router
from gable.features.bulk_work.router import router as bulk_work_router
from gable.features.events.router import router as events_router
from gable.features.exports.router import router as exports_router
from gable.features.hazard_cases.router import router as hazard_cases_router
from gable.features.health.router import router as health_router
from gable.features.photos.router import router as photos_router
from gable.features.portfolio.router import router as portfolio_router
from gable.features.properties.router import router as properties_router
from gable.features.rates.router import router as rates_router
from gable.features.reference_data.router import router as reference_data_router
from gable.features.reports.router import router as reports_router
from gable.features.review.router import router as review_router
from gable.features.surveys.router import router as surveys_router
from gable.features.sync.router import router as sync_router
from gable.features.users.router import router as users_router
from gable.schemas.errors import ErrorResponse
from gable.web.body_limit import DEFAULT_MAX_BODY_BYTES, check_content_length

# These authenticate route by route. Every other router requires a session.
PUBLIC_ROUTERS = (auth_router, events_router, health_router)
AUTHENTICATED_ROUTERS = (
    bulk_work_router,
    exports_router,
    hazard_cases_router,
    photos_router,
    portfolio_router,
    properties_router,
    rates_router,
    reference_data_router,
    reports_router,
    review_router,
    surveys_router,
    sync_router,
    users_router,
)


def create_api_router() -> APIRouter:
    api_router = APIRouter(
        max_body_size=DEFAULT_MAX_BODY_BYTES,
        dependencies=[Depends(check_content_length)],
        responses={"4XX": {"model": ErrorResponse}},
    )
    for router in PUBLIC_ROUTERS:
        api_router.include_router(router)
    for router in AUTHENTICATED_ROUTERS:
        api_router.include_router(router, dependencies=[Depends(authenticate_request)])
    return api_router
