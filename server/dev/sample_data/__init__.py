"""Fictional plans, providers, prices and reviews, in the formats that real insurers publish."""

from dev.sample_data.writing import write_sample_data

__all__ = ["write_sample_data"]
