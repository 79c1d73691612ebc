export const hijri = {
  months:
    'Muharram,Safar,Rabi al-Awwal,Rabi al-Thani,Jumada al-Ula,Jumada al-Akhirah,Rajab,Shaban,Ramadan,Shawwal,Dhu al-Qadah,Dhu al-Hijjah',
  year: '{{year}} AH',
  feast: { ramadan: 'Ramadan', fitr: 'Eid al-Fitr', adha: 'Eid al-Adha' },
  show: 'Show the Hijri date',
  showHint: 'On Today and in the date picker, by the Umm al-Qura calendar.',
};
