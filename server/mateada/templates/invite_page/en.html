{% extends "invite_page/base.html" %}
{% set language = "en" %}
{% set title = "You're invited to a Ronda" %}
{% set open_label = "Open in Mateada" %}
{% set code_instructions = "New here? Install Mateada, open Rondas, tap “Enter code” and type:" %}
{% set incomplete_link_message = "This link is incomplete. Ask whoever invited you to send it again." %}
