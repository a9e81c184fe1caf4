from app.scoring.drivers.table import COMMENTARY_DRIVERS, Driver, get_driver_label, get_drivers

__all__ = ["COMMENTARY_DRIVERS", "Driver", "get_driver_label", "get_drivers"]
