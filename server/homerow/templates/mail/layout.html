<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #FBF1E5; color: #16304B; font: 16px/24px Arial, sans-serif">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 480px">
      <tr>
        <td style="padding: 20px 24px; border-radius: 12px 12px 0 0; background: rgb(37, 85, 134); color: #FBF1E5; font-size: 22px; font-weight: bold; letter-spacing: 2px">HOMEROW</td>
      </tr>
      <tr>
        <td style="padding: 24px; border: 2px solid #E8DAC6; border-top: 0; border-radius: 0 0 12px 12px; background: #FFFCF7">
          <h1 style="margin: 0 0 12px; font-size: 20px">{{ subject }}</h1>
          {% block content %}{% endblock %}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 24px; color: #55677A; font-size: 13px; text-align: center">{{ config.DEPARTMENT_NAME }} · {{ config.DEPARTMENT_EMAIL }}</td>
      </tr>
    </table>
  </body>
</html>
