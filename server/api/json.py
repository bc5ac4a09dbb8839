import json
from collections.abc import Mapping
from typing import IO, Any, NoReturn

from rest_framework.parsers import BaseParser
from rest_framework.renderers import BaseRenderer

from api.errors import ApiError, ErrorCode

ENCODER = json.JSONEncoder(ensure_ascii=False, allow_nan=False, separators=(",", ":"))


def encode_json(value: Any) -> bytes:
    """Encodes `value` as UTF-8 JSON. Raises ValueError for an infinite float.

    UTF-8 cannot hold a lone surrogate; backslashreplace writes it as its JSON escape.
    """
    return ENCODER.encode(value).encode("utf-8", "backslashreplace")


def reject_constant(name: str) -> NoReturn:
    raise ValueError(f"{name} is not a JSON value")


class BoundedJsonParser(BaseParser):
    """DRF's JSONParser reads a body of any size and fails with a 500 on deep nesting."""

    media_type = "application/json"
    max_body_bytes = 4 * 1024

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        body = stream.read(self.max_body_bytes + 1)
        if len(body) > self.max_body_bytes:
            raise ApiError(
                ErrorCode.PAYLOAD_TOO_LARGE, f"body must be at most {self.max_body_bytes} bytes"
            )
        try:
            return json.loads(body.decode(), parse_constant=reject_constant)
        except RecursionError:
            raise ApiError(ErrorCode.INVALID_REQUEST, "body is nested too deeply") from None
        except ValueError as error:
            # Also covers invalid UTF-8 and integers past Python's limit of 4,300 digits.
            raise ApiError(ErrorCode.INVALID_REQUEST, f"body is not valid JSON: {error}") from None


class JsonRenderer(BaseRenderer):
    media_type = "application/json"
    format = "json"
    charset = None

    def render(
        self,
        data: Any,
        accepted_media_type: str | None = None,
        renderer_context: Mapping[str, Any] | None = None,
    ) -> bytes:
        return b"" if data is None else encode_json(data)
