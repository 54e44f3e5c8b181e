from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from mateada.auth.dependencies import CurrentUser
from mateada.core.dependencies import DatabaseSession
from mateada.core.error_responses import declare_errors
from mateada.core.pagination import Page
from mateada.recommendations import quiz, similar, taste
from mateada.recommendations.schemas import (
    QuizAnswers,
    QuizSuggestion,
    Recommendations,
    SearchArea,
    SimilarVariant,
    TasteMatchResponse,
)

router = APIRouter(tags=["recommendations"])


@router.get("/me/recommendations", responses=declare_errors(401))
async def list_recommendations(db_session: DatabaseSession, user: CurrentUser) -> Recommendations:
    return await taste.list_recommendations(db_session, user_id=user.id)


@router.get("/variants/{variant_id}/match", responses=declare_errors(401, 404))
async def get_taste_match(
    variant_id: UUID, db_session: DatabaseSession, user: CurrentUser
) -> TasteMatchResponse:
    return await taste.get_taste_match(db_session, variant_id=variant_id, user_id=user.id)


@router.get("/variants/{variant_id}/similar", responses=declare_errors(404))
async def list_similar_variants(
    variant_id: UUID, area: Annotated[SearchArea, Query()], db_session: DatabaseSession
) -> Page[SimilarVariant]:
    """Receives a position, so it does not read the bearer token."""
    variants = await similar.list_similar_variants(db_session, variant_id=variant_id, area=area)
    return Page(items=variants, next_cursor=None)


@router.get("/quiz/suggestions")
async def list_quiz_suggestions(
    answers: Annotated[QuizAnswers, Query()], db_session: DatabaseSession
) -> Page[QuizSuggestion]:
    return Page(items=await quiz.list_quiz_suggestions(db_session, answers), next_cursor=None)
