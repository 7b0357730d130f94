from pydantic import Field

from app.schemas import ApiModel


class AccountStatus(ApiModel):
    exists: bool
    is_deleted: bool = Field(description="False for an account that a database restore has lost.")
