from typing import Annotated

from fastapi import Depends, Request

from gable.mail.message import MailSender


async def get_mail_sender(request: Request) -> MailSender:
    mail_sender: MailSender = request.app.state.mail_sender
    return mail_sender


AppMailSender = Annotated[MailSender, Depends(get_mail_sender)]
