"""A push message's title is the actor's name. Its body quotes no content."""

from mateada.notifications.models import NotificationType
from mateada.users.models import Language

PUSH_BODIES = {
    NotificationType.FOLLOW: {
        Language.ENGLISH: "Started following you",
        Language.SPANISH: "Empezó a seguirte",
        Language.PORTUGUESE: "Começou a seguir você",
    },
    NotificationType.REACTION: {
        Language.ENGLISH: "Reacted to your post",
        Language.SPANISH: "Reaccionó a tu publicación",
        Language.PORTUGUESE: "Reagiu à sua publicação",
    },
    NotificationType.COMMENT: {
        Language.ENGLISH: "Commented on your post",
        Language.SPANISH: "Comentó tu publicación",
        Language.PORTUGUESE: "Comentou na sua publicação",
    },
    NotificationType.RONDA_CHECKIN: {
        Language.ENGLISH: "Shared a mate with your Ronda",
        Language.SPANISH: "Compartió un mate con tu Ronda",
        Language.PORTUGUESE: "Compartilhou um mate com a sua Ronda",
    },
}
