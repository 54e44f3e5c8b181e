{% extends "invite_page/base.html" %}
{% set language = "pt" %}
{% set title = "Você recebeu um convite para uma Ronda" %}
{% set open_label = "Abrir no Mateada" %}
{% set code_instructions = "Primeira vez aqui? Instale o Mateada, abra Rondas, toque em “Usar código” e digite:" %}
{% set incomplete_link_message = "Este link está incompleto. Peça a quem convidou você para enviá-lo de novo." %}
