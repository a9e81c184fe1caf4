from app.scoring.drivers.table import (
    COMMENTARY_DRIVERS,
    MARKET_NEWS,
    Driver,
    get_driver_label,
    get_drivers,
)

__all__ = ["COMMENTARY_DRIVERS", "MARKET_NEWS", "Driver", "get_driver_label", "get_drivers"]
