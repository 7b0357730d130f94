from app.schemas import ApiModel


class AccountStatus(ApiModel):
    exists: bool
