// prettier-ignore
const GIVEN_NAMES = [
  'Theo', 'Yuki', 'Kofi', 'Elsie', 'Bruno', 'Fatima', 'Noah', 'Inès', 'Arjun', 'Sofía', 'Łucja',
  'Tariq', 'Hana', 'Oliver', 'Chiamaka', 'Minh', 'Freya', 'Diego', 'Leilani', 'Omar', 'Ingrid',
  'Maximilian-Alexander', 'Дарья', '小雨', 'ليلى',
];
const INITIALS = 'BSOMTHLDPGKANRWCEFJVYZIU';

/** The two lengths are coprime, so the first 600 indexes give different names. */
export function getStudentName(index) {
  return `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${INITIALS[index % INITIALS.length]}.`;
}
