from pydantic import BaseModel


def serialize_with_items(envelope: BaseModel, field_name: str, serialized_items: list[str]) -> str:
    """Serialize `envelope`, with `serialized_items` inserted into its empty list `field_name`.

    Records are stored as JSON text, so a response neither parses nor serializes them again.
    """
    prefix, suffix = envelope.model_dump_json().split(f'"{field_name}":[]')
    return f'{prefix}"{field_name}":[{",".join(serialized_items)}]{suffix}'
