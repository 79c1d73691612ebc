const KIN = `(mum|mom|mother|mummy|mommy|mama|mam|dad|father|daddy|baba|papa|parents|grandma|grandmother|granny|gran|nan
  nana|grandpa|grandad|granddad|grandfather|grandparents|teta|brother|bro|sister|sis|wife|husband|hubby|partner|son
  daughter|aunt|auntie|aunty|uncle|cousin|niece|nephew|fiance|fiancee|girlfriend|boyfriend|grandson|granddaughter
  stepdad|stepmum|stepmom|godmother|godfather|in -? laws)`;

/** The words that name or introduce a person. */
export const PARTIES = {
  /** Stays in the name: "Dr. Patel". */
  honorific: `(dr|mr|mrs|ms|mx|prof|eng|engr|capt|rev|fr|sr|sh) .?|doctor|professor|engineer|miss|mister|missus|sir|madam|madame|sheikh
    shaikh|sheikha|ustadh|ustaz|imam|coach|captain|nurse|chef|pastor|aunt|auntie|aunty|uncle|grandma|grandpa|hajj|haji|councillor|judge|rabbi|officer|sergeant|(mr|dr) (and|&) (mrs|dr)`,
  /** Makes a different name of the one that follows: "Abu Fahad" is not Fahad. */
  kunya: 'abu|abou|umm|om|bu|abdul|abdel|abd (al|el)?',
  /** Stands between two parts of a name. */
  particle: '(al|el) -?|bin|bint|ibn|van (der|den)?|von|de|da|di|del|dos|le|st .?',
  article: 'the|my|our',
  relation: `(big|little|older|younger|eldest|baby)? ${KIN} (-? in -? law)?`,
  role: `landlord|landlady|tenant|tenants|neighbour|neighbor|neighbours|neighbors|boss|manager|supervisor|director|ceo|cfo
    cto|coo|vp|chairman|colleague|coworker|friend|mate|roommate|flatmate|housemate|client|clients|customer|supplier|vendor
    contractor|subcontractor|consultant|accountant|bookkeeper|auditor|auditors|lawyer|lawyers|solicitor|attorney|attorneys|accountants|consultants|contractors|engineers|traders|colleagues|friends|notary|agent
    broker|realtor|recruiter|assistant|secretary|receptionist|intern|designer|developer|architect|engineer|surveyor
    inspector|plumber|electrician|mechanic|carpenter|painter|builder|builders|handyman|roofer|tiler|locksmith|gardener
    cleaner|cleaners|maid|nanny|babysitter|driver|courier|movers|technician|installer|tailor|barber|hairdresser|caterer
    caterers|florist|baker|butcher|photographer|videographer|translator|editor|publisher|printer|doctor|dentist|gp|vet
    physio|therapist|pharmacist|nurse|optician|teacher|tutor|professor|lecturer|advisor|adviser|mentor|principal|dean
    headteacher|coach|trainer|instructor|student|students|imam|caretaker|janitor|doorman|concierge|watchman|guard|owner
    buyer|seller|investor|investors|sponsor|organiser|organizer|planner|freelancer|registrar|adjuster|clerk|candidate|treasurer|officer|rep|guy
    guys|lady|man|woman|people|folks|team|committee|board|department|dept|crew|staff|lead|kids|children|family|pm`,
  /** A team when it stands alone; an ordinary word before a noun. */
  team: `hr|human resources|legal|finance|accounts (payable|receivable)?|accounting|payroll|marketing|sales|procurement
    purchasing|operations|ops|admin|compliance|security|support|(customer|tech|it) (support|service|services)|helpdesk
    help desk|engineering|design|product|qa|devops|facilities|maintenance|logistics|reception|management|comms|pr|audit
    treasury|admissions|recruitment|billing|head office|hq|pmo|r & d
    dispatch|transport|stores|planning|quality|claims|estates|housing|membership|editorial|production|tax|risk`,
  /** A party when it speaks or is spoken to; otherwise a place. */
  organisation: `bank|garage|school|nursery|university|college|clinic|hospital|pharmacy|lab|embassy|consulate|ministry
    council|municipality|agency|company|firm|office|shop|store|hotel|airline|insurer|insurance|dealer|dealership|workshop
    factory|warehouse|gym|library|bakery|restaurant|venue|laundry|dry cleaner|dry cleaners|printers|studio|centre|center`,
  getBack: 'get back',
  pronoun: 'he|she|they|him|her|them|someone|somebody|everyone|you|u',
  /** Joins a name to where the person works: "Sam from accounts". */
  affiliation: '(from|at|in) the?',
};
