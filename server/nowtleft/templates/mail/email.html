<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ email.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f3f7f5; color: #10201a; font-family: Figtree, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 480px">
      <tr>
        <td style="padding: 24px 28px; border-radius: 24px 24px 0 0; background: #0c7352; color: #ffffff; font-size: 28px; font-weight: 800; letter-spacing: -1px">
          nowtleft<span style="color: #ffc533">.</span>
        </td>
      </tr>
      <tr>
        <td style="padding: 28px; border-radius: 0 0 24px 24px; background: #ffffff">
          <h1 style="margin: 0; font-size: 24px; line-height: 30px">{{ email.heading }}</h1>
          {% for paragraph in email.paragraphs %}
          <p style="margin: 12px 0 0; font-size: 16px; line-height: 23px">{{ paragraph }}</p>
          {% endfor %}
          {% if email.highlight %}
          <p style="margin: 20px 0 0; padding: 18px; border-radius: 16px; background: #dff4e9; color: #0b6b4c; font-size: 34px; font-weight: 800; letter-spacing: 3px; text-align: center">{{ email.highlight }}</p>
          {% endif %}
          {% if email.footnote %}
          <p style="margin: 20px 0 0; color: #566b62; font-size: 14px; line-height: 20px">{{ email.footnote }}</p>
          {% endif %}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px; color: #566b62; font-size: 12px; text-align: center">Nowtleft, for kitchens in Leeds and Hull</td>
      </tr>
    </table>
  </body>
</html>
