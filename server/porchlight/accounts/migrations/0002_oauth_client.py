from django.db import migrations


def create_oauth_client(apps, schema_editor):
    apps.get_model("oauth2_provider", "Application").objects.get_or_create(
        client_id="porchlight-app",
        defaults={
            "name": "Porchlight",
            "client_type": "public",
            "client_secret": "",
            "authorization_grant_type": "authorization-code",
            "redirect_uris": "porchlight://oauth",
            "skip_authorization": True,
        },
    )


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0001_initial"),
        ("oauth2_provider", "0022_refreshtoken_token_family_index"),
    ]

    operations = [migrations.RunPython(create_oauth_client, migrations.RunPython.noop)]
