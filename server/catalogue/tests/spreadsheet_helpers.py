import io

from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook

HOLE_HEADER = "コースID,区分,ホール番号,パー,ティー緯度,ティー経度,グリーン緯度,グリーン経度"
HOLE_ROW = "c00001,,1,4,35.9,139.4,35.903,139.4"
FORMAT_INDEXES = {"xlsx": 0, "csv": 1}


def create_csv(*lines):
    return "\n".join(lines).encode()


def create_workbook(*rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def preview_file(client, model_name, content, extension="csv"):
    upload = SimpleUploadedFile(f"upload.{extension}", content)
    url = f"/admin/catalogue/{model_name}/import/"
    return client.post(url, {"import_file": upload, "resource": 0}, follow=True)


def confirm_preview(client, model_name, preview):
    url = f"/admin/catalogue/{model_name}/process_import/"
    return client.post(url, preview.context["confirm_form"].initial, follow=True)


def import_file(client, model_name, content, extension="csv"):
    return confirm_preview(client, model_name, preview_file(client, model_name, content, extension))


def export_file(client, model_name, extension, query=""):
    url = f"/admin/catalogue/{model_name}/export/{query}"
    return client.post(url, {"format": FORMAT_INDEXES[extension]}).content
