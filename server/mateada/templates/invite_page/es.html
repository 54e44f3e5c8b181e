{% extends "invite_page/base.html" %}
{% set language = "es" %}
{% set title = "Te invitaron a una Ronda" %}
{% set open_label = "Abrir en Mateada" %}
{% set code_instructions = "¿Es tu primera vez? Instalá Mateada, entrá a Rondas, tocá “Usar código” y escribí:" %}
{% set incomplete_link_message = "Este enlace está incompleto. Pedile a quien te invitó que lo mande de nuevo." %}
