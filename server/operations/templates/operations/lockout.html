{% extends "admin/base_site.html" %}

{% block title %}ログインを一時停止しています | Kazeyomi{% endblock %}
{% block breadcrumbs %}{% endblock %}
{% block nav-sidebar %}{% endblock %}

{% block content %}
  <h1>ログインを一時停止しています</h1>
  <p>
    ログインに{{ failure_limit }}回失敗しました。{% widthratio cooloff_timedelta.seconds 60 1 %}分たってから、もう一度お試しください。
  </p>
  <p>
    パスワードを忘れたときは、<a href="{% url 'admin_password_reset' %}">パスワードを再設定</a>できます。
  </p>
{% endblock %}
