<!doctype html>
<html lang="{{ language }}" dir="{{ 'rtl' if language == 'ar' else 'ltr' }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ text.title }}</title>
    <style>
      body { margin: 0; background: #f4f5f3; color: #0d1b1a; font: 16px/1.6 system-ui, sans-serif; }
      header { display: flex; justify-content: space-between; align-items: center; padding: 8px 20px; background: #0b5d58; color: #fff; }
      header strong { font-size: 22px; }
      header a { padding: 10px; color: inherit; }
      main { max-width: 440px; margin: auto; padding: 24px 16px; }
      h1 { margin: 0; font-size: 26px; line-height: 1.3; }
      p { color: #566461; }
      ul { padding-inline-start: 20px; }
      form { display: grid; gap: 14px; padding: 16px; border: 1px solid #e1e6e3; border-radius: 22px; background: #fff; }
      label { display: grid; gap: 4px; font-size: 14px; font-weight: 700; }
      input, button { min-width: 0; min-height: 52px; padding: 0 16px; border-radius: 16px; font: inherit; font-size: 16px; }
      input { border: 1px solid #7f8c89; font-weight: 400; }
      button { border: 0; background: #b3321b; color: #fff; font-weight: 700; cursor: pointer; }
      main a { color: #0b5d58; }
      [role="alert"] { margin: 0; padding: 12px 16px; border-radius: 16px; background: #fceae6; color: #b3321b; }
    </style>
  </head>
  <body>
    <header>
      {% if language == "ar" %}
      <strong>بسطة</strong> <a href="?language=en" lang="en">English</a>
      {% else %}
      <strong>Basta</strong> <a href="?language=ar" lang="ar">العربية</a>
      {% endif %}
    </header>
    <main>
      {% if is_deleted %}
      <h1>{{ text.deleted_title }}</h1>
      <p>{{ text.deleted_message }}</p>
      {% else %}
      <h1>{{ text.title }}</h1>
      <p>{{ text.introduction }}</p>
      <ul>
        {% for consequence in text.consequences %}
        <li>{{ consequence }}</li>
        {% endfor %}
      </ul>
      <form method="post" action="?language={{ language }}">
        {% if status_code != 200 %}
        <p role="alert">{{ text.too_many_attempts if status_code == 429 else text.wrong_credentials }}</p>
        {% endif %}
        <label>
          {{ text.email_label }}
          <input name="email" value="{{ email }}" inputmode="email" autocomplete="username" autocapitalize="none" dir="ltr" required />
        </label>
        <label>
          {{ text.password_label }}
          <input name="password" type="password" autocomplete="current-password" required />
        </label>
        <button>{{ text.submit_label }}</button>
      </form>
      <p>{{ text.contact }} <a href="mailto:{{ operator_email }}" dir="ltr">{{ operator_email }}</a></p>
      {% endif %}
    </main>
  </body>
</html>
