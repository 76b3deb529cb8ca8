/** A person as the phone's address book lists them. Only `id` is always present. */
export interface AddressBookEntry {
  id: string;
  name?: string;
  role?: string;
  company?: string;
  phone?: string;
  email?: string;
}
