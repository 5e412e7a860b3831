from enum import StrEnum, auto


class Sport(StrEnum):
    LONGBOARD = auto()
    MOUNTAIN_BIKE = auto()
    SNOWBOARD = auto()
    SKI = auto()
    OTHER = auto()
