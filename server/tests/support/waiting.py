import time


def wait_until(is_met, timeout_seconds=120):
    end_time = time.monotonic() + timeout_seconds
    while not is_met():
        assert time.monotonic() < end_time, "the condition was not met before the timeout"
        time.sleep(0.05)
