from sqlalchemy import ColumnElement, and_

from gable.authorization.caller import Caller
from gable.core.errors import NotFoundError
from gable.models.enums import Role
from gable.models.surveys import Survey


def build_survey_scope(caller: Caller) -> ColumnElement[bool]:
    """Build the condition that limits a Survey query to the rows that `caller` may read."""
    if caller.role == Role.ADMIN:
        return Survey.org_id == caller.org_id
    return and_(Survey.org_id == caller.org_id, Survey.surveyor_id == caller.user_id)


def build_survey_not_found_error() -> NotFoundError:
    return NotFoundError("not_found", "This survey could not be found.")
