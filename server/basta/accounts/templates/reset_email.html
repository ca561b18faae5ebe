<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <title>{{ text.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px; background: #f4f5f3; font-family: sans-serif">
    <div
      dir="{{ 'rtl' if language == 'ar' else 'ltr' }}"
      style="max-width: 440px; margin: auto; padding: 28px; border-radius: 22px; background: #fff"
    >
      <h1 style="margin: 0; font-size: 20px; color: #0d1b1a">{{ text.subject }}</h1>
      <p style="line-height: 1.6; color: #0d1b1a">{{ text.instruction }}</p>
      <p dir="ltr" style="font-size: 32px; letter-spacing: 4px; text-align: center; color: #0b5d58">
        <strong>{{ code }}</strong>
      </p>
      <p style="margin: 0; font-size: 13px; line-height: 1.6; color: #566461">
        {{ text.disclaimer }}
      </p>
    </div>
  </body>
</html>
