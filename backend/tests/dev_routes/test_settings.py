from dev.settings import build_isolated_settings


def test_isolated_settings_take_the_pool_size_from_the_environment(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_POOL_SIZE", "3")

    assert build_isolated_settings("postgresql:///heft_a", tmp_path).database_pool_size == 3


def test_isolated_settings_default_to_a_small_pool(monkeypatch, tmp_path):
    monkeypatch.delenv("DATABASE_POOL_SIZE", raising=False)

    assert build_isolated_settings("postgresql:///heft_a", tmp_path).database_pool_size == 5
