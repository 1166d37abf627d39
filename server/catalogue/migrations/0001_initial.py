import catalogue.validation
import django.contrib.postgres.fields
import django.core.validators
import django.db.models.constraints
import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
    ]

    operations = [
        migrations.CreateModel(
            name='CatalogueVersion',
            fields=[
                ('id', models.PositiveSmallIntegerField(default=1, primary_key=True, serialize=False)),
                ('changed_at', models.DateTimeField()),
            ],
        ),
        migrations.CreateModel(
            name='Course',
            fields=[
                ('id', models.CharField(blank=True, max_length=16, primary_key=True, serialize=False, verbose_name='コースID')),
                ('status', models.CharField(choices=[('draft', '下書き'), ('published', '公開'), ('closed', '閉鎖')], default='draft', max_length=16, verbose_name='状態')),
                ('name', models.CharField(max_length=100, validators=[catalogue.validation.validate_single_line], verbose_name='コース名')),
                ('name_kana', models.CharField(blank=True, max_length=200, verbose_name='よみがな')),
                ('name_en', models.CharField(blank=True, max_length=200, validators=[catalogue.validation.validate_single_line], verbose_name='英語名')),
                ('address', models.CharField(blank=True, max_length=200, null=True, validators=[catalogue.validation.validate_single_line], verbose_name='住所')),
                ('lat', models.FloatField(verbose_name='緯度')),
                ('lon', models.FloatField(verbose_name='経度')),
                ('entrance_lat', models.FloatField(blank=True, null=True, verbose_name='入口緯度')),
                ('entrance_lon', models.FloatField(blank=True, null=True, verbose_name='入口経度')),
                ('bounds', django.contrib.postgres.fields.ArrayField(base_field=models.FloatField(), blank=True, help_text='south, west, north, east', null=True, size=4)),
                ('osm_ref', models.CharField(blank=True, max_length=40, null=True, unique=True)),
                ('had_entrance', models.BooleanField(default=False, editable=False)),
                ('is_rejected', models.BooleanField(default=False, editable=False)),
            ],
            options={
                'verbose_name': 'コース',
                'verbose_name_plural': 'コース',
                'ordering': ['id'],
            },
        ),
        migrations.CreateModel(
            name='Prefecture',
            fields=[
                ('code', models.PositiveSmallIntegerField(primary_key=True, serialize=False, validators=[django.core.validators.MinValueValidator(1), django.core.validators.MaxValueValidator(47)])),
                ('name', models.CharField(max_length=20)),
                ('name_kana', models.CharField(max_length=40)),
                ('name_en', models.CharField(max_length=40)),
                ('region', models.CharField(max_length=20)),
            ],
            options={
                'verbose_name': '都道府県',
                'verbose_name_plural': '都道府県',
                'ordering': ['code'],
            },
        ),
        migrations.CreateModel(
            name='DeletedHole',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('section', models.CharField(max_length=40, null=True)),
                ('number', models.PositiveSmallIntegerField()),
                ('course', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='deleted_holes', to='catalogue.course')),
            ],
            options={
                'default_permissions': (),
            },
        ),
        migrations.CreateModel(
            name='Municipality',
            fields=[
                ('code', models.CharField(max_length=6, primary_key=True, serialize=False)),
                ('name', models.CharField(max_length=100)),
                ('name_kana', models.CharField(max_length=200)),
                ('name_en', models.CharField(max_length=200)),
                ('office_lat', models.FloatField(validators=[django.core.validators.MinValueValidator(22.4), django.core.validators.MaxValueValidator(47.6)])),
                ('office_lon', models.FloatField(validators=[django.core.validators.MinValueValidator(120.0), django.core.validators.MaxValueValidator(150.0)])),
                ('prefecture', models.ForeignKey(on_delete=django.db.models.deletion.PROTECT, related_name='municipalities', to='catalogue.prefecture')),
            ],
            options={
                'verbose_name_plural': 'municipalities',
                'ordering': ['code'],
            },
        ),
        migrations.AddField(
            model_name='course',
            name='prefecture',
            field=models.ForeignKey(on_delete=django.db.models.deletion.PROTECT, related_name='courses', to='catalogue.prefecture', verbose_name='都道府県'),
        ),
        migrations.CreateModel(
            name='Hole',
            fields=[
                ('id', models.BigAutoField(auto_created=True, primary_key=True, serialize=False, verbose_name='ID')),
                ('section', models.CharField(blank=True, max_length=40, null=True, validators=[catalogue.validation.validate_single_line], verbose_name='区分')),
                ('number', models.PositiveSmallIntegerField(validators=[django.core.validators.MinValueValidator(1), django.core.validators.MaxValueValidator(27)], verbose_name='ホール番号')),
                ('par', models.PositiveSmallIntegerField(blank=True, null=True, validators=[django.core.validators.MinValueValidator(3), django.core.validators.MaxValueValidator(7)], verbose_name='パー')),
                ('tee_lat', models.FloatField(verbose_name='ティー緯度')),
                ('tee_lon', models.FloatField(verbose_name='ティー経度')),
                ('green_lat', models.FloatField(verbose_name='グリーン緯度')),
                ('green_lon', models.FloatField(verbose_name='グリーン経度')),
                ('course', models.ForeignKey(on_delete=django.db.models.deletion.CASCADE, related_name='holes', to='catalogue.course', verbose_name='コース')),
            ],
            options={
                'verbose_name': 'ホール',
                'verbose_name_plural': 'ホール',
            },
        ),
        # A separate operation, because CreateModel omits DEFERRABLE when nulls_distinct is set.
        migrations.AddConstraint(
            model_name='hole',
            constraint=models.UniqueConstraint(deferrable=django.db.models.constraints.Deferrable['DEFERRED'], fields=('course', 'section', 'number'), name='unique_hole', nulls_distinct=False, violation_error_message='このコースには、同じ区分と番号のホールがあります。'),
        ),
    ]
