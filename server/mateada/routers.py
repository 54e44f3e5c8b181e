from mateada.accounts.router import router as accounts_router
from mateada.auth.router import router as auth_router
from mateada.badges.router import router as badges_router
from mateada.blocks.router import router as blocks_router
from mateada.catalog.router import router as catalog_router
from mateada.checkins.router import router as checkins_router
from mateada.comments.router import router as comments_router
from mateada.core.health import router as health_router
from mateada.feed.router import router as feed_router
from mateada.follows.router import router as follows_router
from mateada.media.router import router as media_router
from mateada.moderation.router import router as moderation_router
from mateada.notifications.router import router as notifications_router
from mateada.posts.router import router as posts_router
from mateada.reactions.router import router as reactions_router
from mateada.realtime.router import router as realtime_router
from mateada.recommendations.router import router as recommendations_router
from mateada.reports.router import router as reports_router
from mateada.reviews.router import router as reviews_router
from mateada.rondas.router import router as rondas_router
from mateada.statistics.router import router as statistics_router
from mateada.stores.router import router as stores_router
from mateada.stores.search_router import router as store_search_router
from mateada.stories.router import router as stories_router
from mateada.users.router import router as users_router
from mateada.wishlist.router import router as wishlist_router

# FastAPI tests routes in this order, so the most requested come first.
ROUTERS = [
    health_router,
    feed_router,
    media_router,
    reactions_router,
    posts_router,
    checkins_router,
    reviews_router,
    users_router,
    # Precedes stores_router, because /stores/{store_id} would match /stores/nearest.
    store_search_router,
    catalog_router,
    badges_router,
    comments_router,
    stories_router,
    notifications_router,
    recommendations_router,
    wishlist_router,
    statistics_router,
    follows_router,
    stores_router,
    rondas_router,
    realtime_router,
    blocks_router,
    auth_router,
    accounts_router,
    reports_router,
    moderation_router,
]
