from typing import Final, Literal

from gable.change_tracking.live_updates import UpdateTopic
from gable.schemas.base import ApiModel

# Sent when a subscription starts or resumes. Earlier updates may have been missed.
CONNECTED_TOPIC: Final = "connected"

MessageTopic = UpdateTopic | Literal["connected"]


class LiveUpdate(ApiModel):
    topic: MessageTopic
