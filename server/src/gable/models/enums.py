from enum import StrEnum, auto


class Role(StrEnum):
    SURVEYOR = auto()
    ADMIN = auto()


class PropertyType(StrEnum):
    HOUSE = auto()
    FLAT = auto()
    BUNGALOW = auto()
    MAISONETTE = auto()
    OTHER = auto()


class SurveyType(StrEnum):
    STOCK_CONDITION = auto()
    REPAIRS = auto()
    DAMP_MOULD = auto()


class SurveyStatus(StrEnum):
    ASSIGNED = auto()
    IN_PROGRESS = auto()
    COMPLETED = auto()
    RETURNED = auto()
    APPROVED = auto()


OPEN_STATUSES = (SurveyStatus.ASSIGNED, SurveyStatus.IN_PROGRESS, SurveyStatus.RETURNED)


class SurveyEventKind(StrEnum):
    ASSIGNED = auto()
    STARTED = auto()
    COMPLETED = auto()
    RETURNED = auto()
    APPROVED = auto()
    CANCELLED = auto()
    REINSTATED = auto()
    REASSIGNED = auto()
    RESCHEDULED = auto()
    NO_ACCESS = auto()
    RECORDS_REJECTED = auto()


class RecordEntity(StrEnum):
    ELEMENT_FINDING = auto()
    DAMP_FINDING = auto()
    HAZARD = auto()
    REPAIR_LINE = auto()
    PHOTO = auto()
    NO_ACCESS_VISIT = auto()


class DampSeverity(StrEnum):
    NONE = auto()
    MINOR = auto()
    MODERATE = auto()
    SEVERE = auto()


class DampCause(StrEnum):
    CONDENSATION = auto()
    PENETRATING = auto()
    RISING = auto()
    LEAK = auto()
    UNKNOWN = auto()


class HazardLikelihood(StrEnum):
    LOW = auto()
    MEDIUM = auto()
    HIGH = auto()


class HazardUrgency(StrEnum):
    EMERGENCY = auto()
    SIGNIFICANT = auto()
    MONITOR = auto()


class RepairPriority(StrEnum):
    EMERGENCY = auto()
    URGENT = auto()
    ROUTINE = auto()
    PLANNED = auto()


class FindingParentType(StrEnum):
    ELEMENT = auto()
    DAMP = auto()
    SURVEY = auto()


class PhotoParentType(StrEnum):
    ELEMENT = auto()
    DAMP = auto()
    HAZARD = auto()
    REPAIR = auto()
    NO_ACCESS = auto()
    SURVEY = auto()


class CaptureSource(StrEnum):
    CAMERA = auto()
    LIBRARY = auto()


class NoAccessReason(StrEnum):
    NOBODY_HOME = auto()
    REFUSED = auto()
    UNSAFE = auto()
    OTHER = auto()
