"""Hypothesis strategies for the requests of an OpenAPI operation."""

import json
from base64 import urlsafe_b64encode
from dataclasses import dataclass

from hypothesis import strategies as st
from pydantic.alias_generators import to_snake

EDGE_TEXTS = [
    *["", " ", "\x00", "a\x00b", "\ud800", "a\udfffb", "%", "_\\", "\uff05", "'\"", "a\r\nb"],
    *["\u0301\u0301", "\ufdfa" * 30, "🧉🧉", "İß", "http://[", "a" * 5000],
]
EDGE_NUMBERS = [0, -1, 2**31, 2**63, 10**400, 1e308, 5e-324, float("nan"), float("inf")]
EDGE_VALUES_BY_FORMAT = {
    "date": ["0001-01-01", "9999-12-31", "2028-02-29"],
    "date-time": [
        "0001-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59-23:59",
        "0001-01-01T00:00:00Z",
        "9999-12-31T23:59:59.999999Z",
    ],
    "email": ["ana@example.com", "ñandú@mañana.example.com", "İ@example.com", "=?a?=@example.com"],
    "uuid": ["00000000-0000-0000-0000-000000000000"],
}
VALID_CHARACTERS = st.characters(codec="utf-8", min_codepoint=1)
INVALID_VALUES = st.sampled_from(
    [*EDGE_TEXTS, *EDGE_NUMBERS, None, True, [], [None], {}, {"\ud800": "\x00"}]
)
CURSOR_KEYS = st.sampled_from([*EDGE_TEXTS, *EDGE_NUMBERS, *EDGE_VALUES_BY_FORMAT["date-time"]])
CURSORS = st.tuples(CURSOR_KEYS, st.uuids().map(str)).map(
    lambda position: urlsafe_b64encode(json.dumps(position).encode()).decode()
)


@dataclass(frozen=True)
class RequestStrategies:
    """`known_values` maps a field's snake_case name, or a format, to valid values."""

    component_schemas: dict
    known_values: dict

    def build_request(self, operation):
        """Draws `{path, query, body}`, with values of the declared types."""
        parts = {name: {"properties": {}, "required": []} for name in ("path", "query", "body")}
        for parameter in operation.get("parameters", []):
            parts[parameter["in"]]["properties"][parameter["name"]] = parameter["schema"]
            if parameter["required"]:
                parts[parameter["in"]]["required"].append(parameter["name"])
        for content in operation.get("requestBody", {}).get("content", {}).values():
            parts["body"] = content["schema"]
        return st.fixed_dictionaries(
            {name: self.build_value(name, schema) for name, schema in parts.items()}
        )

    def build_object(self, schema):
        fields = {name: self.build_value(name, item) for name, item in schema["properties"].items()}
        names = {to_snake(name): name for name in fields}
        if type_name := names.get("target_type"):
            fields[type_name] = st.shared(fields[type_name])
            for id_name in names.keys() & {"target_id", "survivor_id"}:
                fields[names[id_name]] = fields[type_name].flatmap(self.build_target_id)
        required_fields = {name: fields.pop(name) for name in schema.get("required", [])}
        return st.fixed_dictionaries(required_fields, optional=fields)

    def build_target_id(self, target_type):
        return self.build_string(f"{target_type}_id", {"format": "uuid"})

    def build_value(self, name, schema):
        match schema:
            case {"$ref": reference}:
                return self.build_value(name, self.component_schemas[reference.split("/")[-1]])
            case {"anyOf": options}:
                return st.one_of([self.build_value(name, option) for option in options])
            case {"properties": _}:
                return self.build_object(schema)
            case {"enum": values}:
                return st.sampled_from(values)
            case {"type": "array"}:
                return st.lists(
                    self.build_value(name.removesuffix("s"), schema["items"]), max_size=3
                )
            case {"type": "string"}:
                return self.build_string(name, schema)
            case {"type": "integer"}:
                return st.integers(schema.get("minimum"), schema.get("maximum"))
            case {"type": "number"}:
                minimum = schema.get("minimum", schema.get("exclusiveMinimum"))
                return st.floats(minimum, schema.get("maximum"))
            case {"type": "boolean"}:
                return st.booleans()
            case {"type": "null"}:
                return st.none()
        raise ValueError(f"field {name} has an unsupported schema: {schema}")

    def build_string(self, name, schema):
        string_format = schema.get("format")
        known_values = self.known_values.get(to_snake(name), self.known_values.get(string_format))
        if name == "cursor":
            return CURSORS
        if string_format in EDGE_VALUES_BY_FORMAT:
            return st.sampled_from([*known_values, *EDGE_VALUES_BY_FORMAT[string_format]])
        if known_values:
            return st.sampled_from(known_values)
        return st.text(
            VALID_CHARACTERS, min_size=schema.get("minLength", 0), max_size=schema.get("maxLength")
        )


@st.composite
def corrupt_request(draw, requests):
    """Replaces one field only, so that a value which passes validation reaches the service."""
    request = draw(requests)
    fields = [(part, name) for part, values in request.items() for name in values]
    if fields:
        part, name = draw(st.sampled_from(fields))
        request[part][name] = draw(INVALID_VALUES)
    return request
