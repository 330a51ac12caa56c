export function isPhoneNumber(text: string): boolean {
  return /^\+?[ ()./-]*([0-9][ ()./-]*){3,}$/.test(text);
}

/** Follows the server's rule: an ASCII name, and a domain in any script. */
export function isEmailAddress(text: string): boolean {
  return /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([^\s@.,;]+\.)+[^\s@.,;]{2,}$/.test(
    text,
  );
}

/** Drops the "(0)" of "+49 (0)30 …", which is not dialled after a country code. */
export function getPhoneUrl(phone: string): string {
  const dialledPhone = phone.startsWith('+') ? phone.replace('(0)', '') : phone;
  return `tel:${dialledPhone.replace(/[^+0-9]/g, '')}`;
}

export function getMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
