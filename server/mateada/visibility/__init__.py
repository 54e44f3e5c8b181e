"""Who may see what: one SQL condition per content type. Imports models only."""
