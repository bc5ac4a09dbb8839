"""Import first in a script: models can be imported only after django.setup()."""

import os

import django

os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
django.setup()
