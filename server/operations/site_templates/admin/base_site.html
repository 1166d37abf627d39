{% extends "admin/base_site.html" %}
{% load static %}

{# Set here and not on AdminSite, because the password reset pages lack its context. #}
{% block title %}{% if subtitle %}{{ subtitle }} | {% endif %}{{ title }} | Kazeyomi{% endblock %}

{% block branding %}
  <div id="site-name"><a href="{% url 'admin:index' %}">Kazeyomi 管理画面</a></div>
{% endblock %}

{% block extrastyle %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'operations/admin.css' %}">
{% endblock %}
