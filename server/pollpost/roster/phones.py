from typing import Annotated

import phonenumbers
from pydantic import AfterValidator


def _check_phone_region(region: str) -> str:
    if region.upper() not in phonenumbers.SUPPORTED_REGIONS:
        raise ValueError(f"{region!r} is not a two-letter country code, such as PL")
    return region.upper()


PhoneRegion = Annotated[str, AfterValidator(_check_phone_region)]


def get_phone_region(phone: str) -> str | None:
    """Return the country of an international number, or None for a national one."""
    try:
        number = phonenumbers.parse(phone)
    except phonenumbers.NumberParseException:
        return None
    return phonenumbers.region_code_for_country_code(number.country_code or 0)


def normalize_phone(text: str, region: str | None) -> str:
    """Return the E.164 form. `region` is the country of a number without a country code."""
    try:
        number = phonenumbers.parse(text, region, keep_raw_input=True)
    except phonenumbers.NumberParseException as error:
        raise ValueError(
            "is not a phone number; write one number with its country code, as in +48 601 234 567"
        ) from error

    if number.country_code_source == phonenumbers.CountryCodeSource.FROM_NUMBER_WITH_PLUS_SIGN:
        # Only the length is checked, because operators open new ranges between library releases.
        reason = phonenumbers.is_possible_number_with_reason(number)
        if reason != phonenumbers.ValidationResult.IS_POSSIBLE:
            raise ValueError(f"has the wrong length for the country code +{number.country_code}")
    elif not phonenumbers.is_valid_number(number):
        raise ValueError(
            f"is not a valid number in {region}; start it with + and its country code, "
            "or give the phone region"
        )
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
