from typing import Any

from django.conf import settings
from django.http import HttpResponse
from django.urls import reverse_lazy
from django.utils.decorators import method_decorator
from django.views.decorators.cache import never_cache
from django.views.decorators.debug import sensitive_post_parameters
from django.views.generic import FormView, TemplateView

from porchlight.core.errors import ApiError
from porchlight.members.forms import DeleteAccountForm
from porchlight.members.services.deletion import OwnershipTransferRequiredError, delete_account


class LegalPageView(TemplateView):
    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(
            operator_name=settings.OPERATOR_NAME,
            operator_email=settings.OPERATOR_EMAIL,
            operator_address=settings.OPERATOR_ADDRESS,
            **kwargs,
        )


@method_decorator([sensitive_post_parameters(), never_cache], name="dispatch")
class DeleteAccountPageView(FormView):
    template_name = "members/delete_account.html"
    form_class = DeleteAccountForm
    success_url = reverse_lazy("account-deleted")

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "request": self.request}

    def form_valid(self, form: Any) -> HttpResponse:
        deletes_shared_families = form.cleaned_data["deletes_shared_families"]
        try:
            delete_account(form.get_user(), deletes_shared_families=deletes_shared_families)
        except ApiError as error:
            form.add_error(None, error.message)
            is_owner = isinstance(error, OwnershipTransferRequiredError)
            return self.render_to_response(self.get_context_data(form=form, is_owner=is_owner))
        return super().form_valid(form)
