import re

import polib
import pytest
from django.conf import settings

CATALOG_PATHS = sorted((settings.SERVER_DIRECTORY / "porchlight").glob("*/locale/*/*/django.po"))
PLACEHOLDER = re.compile(r"%\(\w+\)[sd]|\{\w+\}")


def name_catalog(path):
    return f"{path.parents[3].name}-{path.parents[1].name}"


@pytest.mark.parametrize("path", CATALOG_PATHS, ids=name_catalog)
def test_every_message_is_translated(path):
    assert [entry.msgid for entry in polib.pofile(path) if not entry.translated()] == []


@pytest.mark.parametrize("path", CATALOG_PATHS, ids=name_catalog)
def test_translations_keep_their_placeholders(path):
    for entry in polib.pofile(path):
        for text in entry.msgstr_plural.values() or [entry.msgstr]:
            assert set(PLACEHOLDER.findall(text)) == set(PLACEHOLDER.findall(entry.msgid))


@pytest.mark.parametrize("path", CATALOG_PATHS, ids=name_catalog)
def test_compiled_catalog_is_current(path):
    expected = {entry.msgid: entry.msgstr for entry in polib.pofile(path)}

    compiled = polib.mofile(str(path.with_suffix(".mo")))

    assert {entry.msgid: entry.msgstr for entry in compiled} == expected


def test_field_error_follows_accept_language(parent_client):
    response = parent_client.post("lists", {}, headers={"Accept-Language": "bs"})

    assert response.json()["fields"]["title"] == "Popuni ovo polje."
