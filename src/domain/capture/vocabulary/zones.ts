/*
 * Under each zone (see when/zones.ts): its abbreviations, then the places that keep its time. People write "EST" all
 * year for New York's clock, so an abbreviation follows summer time as its places do.
 */

// prettier-ignore
export const ZONE_ABBREVIATIONS = {
  '-8 america': 'pst|pdt|pt|pacific', '-7 america': 'mst|mdt|mt|mountain', '-6 america': 'cst|cdt|ct|central',
  '-5 america': 'est|edt|et|eastern', 0: 'gmt|utc|zulu|*غرينتش|*جرينتش', '0 europe': 'bst|uk', '1 europe': 'cet|cest',
  2: 'sast', '2 europe': 'eet|eest', 3: 'ksa|msk', 4: 'gst|uae', 5: 'pkt', 5.5: 'ist', 8: 'sgt|hkt', 9: 'jst|kst',
  '10 australia': 'aest|aedt', '12 zealand': 'nzst|nzdt',
};

export const ZONE_PLACES = {
  '-10': 'hawaii|honolulu|هاواي',
  '-8 america': `la|los angeles|san francisco|sf|seattle|california|vancouver|portland|west coast|لوس (أنجلوس|أنجلس)
    كاليفورنيا|سان فرانسيسكو|سياتل|فانكوفر`,
  '-7 america': 'denver|calgary|دنفر',
  '-6 america': 'chicago|houston|dallas|texas|austin|شيكاغو|هيوستن|تكساس',
  '-6': 'mexico city?|المكسيك',
  '-5 america': `new york|ny|nyc|boston|toronto|washington|dc|miami|atlanta|montreal|east coast|نيويورك|نيو يورك|واشنطن
    بوسطن|تورنتو|تورونتو`,
  '-3': 'sao paulo|brazil|buenos aires|argentina|البرازيل|ساو باولو|الأرجنتين',
  0: 'greenwich|accra|ghana|iceland|غرينتش|جرينتش|غرينيتش|جرينيتش|موريتانيا|نواكشوط',
  '0 europe': `london|british|britain|england|manchester|edinburgh|dublin|ireland|irish|lisbon|portugal|لندن|بريطانيا
    إنجلترا|دبلن|لشبونة`,
  1: 'lagos|nigeria|algiers|algeria|tunis|tunisia|morocco|casablanca|المغرب|الدار البيضاء|الجزائر|تونس|نيجيريا',
  '1 europe': `central european|paris|france|french|berlin|germany|german|frankfurt|munich|madrid|spain|rome|milan|italy
    amsterdam|brussels|zurich|geneva|swiss|vienna|stockholm|oslo|copenhagen|warsaw|prague|باريس|فرنسا|برلين|ألمانيا|مدريد
    إسبانيا|روما|إيطاليا|أمستردام|هولندا|بروكسل|جنيف|سويسرا|فيينا|السويد|وسط أوروبا`,
  2: 'johannesburg|cape town|south africa|khartoum|sudan|libya|الخرطوم|السودان|ليبيا',
  '2 europe': 'athens|greece|cyprus|helsinki|kyiv|أثينا|اليونان|قبرص',
  '2 egypt': 'cairo|egypt|القاهرة|مصر|الإسكندرية',
  '2 lebanon': 'beirut|lebanon|بيروت|لبنان',
  3: `riyadh|saudi arabia?|jeddah|mecca|makkah|kuwait|doha|qatar|bahrain|baghdad|iraq|amman|jordan|damascus|istanbul|turkey
    moscow|nairobi|الرياض|السعودية|جدة|مكة المكرمة?|الكويت|الدوحة|قطر|البحرين|المنامة|بغداد|العراق|الأردن|دمشق|سوريا|صنعاء
    اليمن|إسطنبول|تركيا|موسكو`,
  3.5: 'tehran|iran|طهران|إيران',
  4: 'dubai|abu dhabi|gulf|muscat|oman|دبي|أبوظبي|أبو ظبي|الإمارات|الشارقة|مسقط',
  5: 'karachi|pakistan|lahore|islamabad|باكستان|كراتشي',
  5.5: 'india|indian|new? delhi|mumbai|bangalore|الهند|دلهي|نيودلهي|مومباي',
  6: 'dhaka|bangladesh|بنغلاديش',
  7: 'bangkok|jakarta|بانكوك|جاكرتا',
  8: `singapore|hong kong|beijing|shanghai|china|manila|kuala lumpur|malaysia|perth|سنغافورة|هونغ كونغ|بكين|الصين|مانيلا
    ماليزيا|كوالالمبور`,
  9: 'tokyo|japan|seoul|korea|طوكيو|اليابان|كوريا',
  '10 australia': 'sydney|melbourne|سيدني|ملبورن',
  '12 zealand': 'auckland|new zealand|nz|نيوزيلندا',
};
