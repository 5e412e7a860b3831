"""Starts and drives real servers for the tests, the scripts and the development stack."""
