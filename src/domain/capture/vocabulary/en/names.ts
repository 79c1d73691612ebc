/** Given names, so that one typed in lower case is still seen. A name that is missing is found by its position. */
export const GIVEN_NAMES = `
  aaliyah aarav aaron abbas abby abdallah abdi abdulaziz abdulla abdullah abdulrahman abeer abel abhishek abigail
  adaeze adam adeel adel adele adil aditi aditya adnan adrian afnan agnes ahlam ahmad ahmed aidan aiden ailsa aisha
  ajay akash akira akram alaa alan alastair albert alberto alejandro aleksandra alessandro alex alexa alexander
  alexandra alexis alfie ali alia alice alicia alina alisha alison aliya allison alma alvaro alya amal aman amanda
  amani amar amara amaya ameera amelia amelie amer amin amina amir amira amit amjad ammar amna amr amy ana anand
  ananya anas anastasia anders andre andrea andrew andy angela angus anika anil anisha anita anjali ann anna annabel
  anne anneke annie anthony anton antonio anwar anya aoife archie areej ari ariel arif arjun arnold arthur arun arwa
  asad ashley ashraf asif asim asma astrid audrey aunty ava aya ayesha ayman ayodele aziz bader badr bandar baraa
  barbara barney barry bart basel bashir basil basim basma bassam bassem bea beatrice becky bella ben benjamin
  bernadette bernard beth bethan bethany betty bianca bilal billy bjorn blake bob bobby boris brad bradley brandon
  brenda brendan brett brian bridget bridie brooke bruce bruno bryan bryony bushra caitlin caitlyn caleb callum
  calvin cameron camila camille cara carina carl carla carlos carmen carol caroline carrie casey cassie catherine
  cathy cecilia cedric celine chandra charles charlie charlotte chen cheryl chiara chidi chinedu chloe chris
  christian christina christine christopher ciara ciaran cindy claire clara clare clarissa claudia clement clive
  cody colette colin connor conor cora cormac courtney craig curtis cynthia cyrus dalal dalia damian damien dan dana
  dani dania daniel daniela danielle danny daria darius darren dave david debbie deborah declan deema deepa deepak
  deirdre delia denise dennis derek desmond dev devon dexter diana diane diego dima dina divya diya dmitri dolores
  dominic donna dora dorothy doug dougal douglas duncan dylan eamon ed eddie edith edward edwin ehab eileen elaine
  eleanor elena eli elias elif elijah elise eliza elizabeth ella ellen ellie elliot eloise elsa elsie emad eman
  emeka emil emilia emily emma emmanuel enrique eoin eric erica erik erin esme esra esther ethan eva evan evelyn
  evie ewan ezra fabian fadi fadia fahad fahd faisal farah fares farhan farid farida faris farouk farouq fatima
  fatimah fatma fawaz fay felicity felix fergus fernando filip finn fiona firas flora fouad fran frances francesca
  francesco francis fred freddie freya frida gabby gabe gabriel gabriela gail gareth gary gaurav gavin gemma
  genevieve geoff george georgia georgie gerald gerry ghada ghassan gideon gilbert gillian gina giulia glen gloria
  gordon graham greg greta gus gwen habib hadeel hadi haifa haitham hala hamad hamdan hamid hamish hamza hana hanan
  haneen hani hank hannah hans haris harpreet harriet harris harry harvey hasan hashim hassan hatem hattie haya
  hayley hazem heather heba hector heidi helen helena henry hessa hiba hilary hind hiro hisham horace hossam howard
  howie huda hugh hugo husam hussain hussam hussein ian ibrahim ibtisam ida idris ifeoma igor ihab ilya imad iman
  imogen imran ines inga ingrid irene irfan irina isaac isabel isabella isabelle isha isla ismael ismail issa ivan
  ivo jack jackie jacob jacques jaime jake jamal james jamie jamil jamila jana jane janet janice janine jared
  jasmine jason jasper jassim javier jawad jay jean jeanette jeff jemima jen jenna jenni jennifer jenny jeremy jerry
  jess jesse jessica jill jim jimmy jin jo joan joanna joanne joao jocelyn jodie joe joel joey john johnny jon jonah
  jonas jonathan jorge jose joseph josh joshua josie joyce juan judith judy jules julia julian julie juliet julio
  jumana justin kai kamal kamran kareem kareena karen karim karina karl karthik kasia kat kate katherine kathy katie
  katy katya kavya kayla keira keith kelly ken kendra kenji kenneth kerry kerstin kevin khadija khaled khalid khalil
  kieran kim kiran kirsten kirsty klaus kofi krishna kristen kumar kunal kwame kyle lachlan laila laith lakshmi lama
  lamar lamia lana lara larry lars latifa laura lauren laurence lavinia layan layla lea leah leanne lee leen leila
  lena lennox leo leon leonard leslie leticia lewis liam lila lina linda lindsay lionel lisa liv liz lizzie logan
  lola lorenzo lorna lorraine lottie louis louise lubna luc luca lucas lucia lucy ludo luis luisa lujain luke luna
  lydia lynn mabel maddie madeleine madison magda magdy maggie magnus maha maher mahesh mahmoud mai maisie majed
  majid malak malcolm malik manal mandy manish manoj mansour manuel marc marco marcus marek margaret margot maria
  mariam marian marie marina mario marion marisa marlon marnie marta martha martin marwa marwan mary maryam mateo
  matilda mats matt matteo matthew maureen maurice maxine maya mazen meera meg megan mehdi mei mel melanie melissa
  mia michael michal michelle mick miguel mike milo mimi mina minh mira miranda miriam mishal mo moe mohamed
  mohammad mohammed mohsen moira molly mona monica monique morgan mostafa moustafa mubarak muhammad muna munir murad
  murray musa mustafa myles nabil nada nadeem nadeen nader nadia nadine nadir naif najla nala nancy naomi nasir
  nasrin nasser natalia natalie natasha nate nathan naveen nawaf nawal ned neela neha neil nell ngozi nia niall
  niamh nick nico nicola nicole nidal nigel nikhil nikki nils nina nisha nishant nizar noah noel noha noor nora
  norah nouf nour noura nuno obi odile ola olga oliver olivia ollie olu omar orla osama oscar othman otis otto owen
  pablo paddy paige pam paolo pascal patrice patricia patrick paul paula pavel pedro percy pete peter petra phil
  philip phoebe pia pierre piotr pippa pooja pradeep prakash priya priyanka prue qasim quentin quinn rachel rafael
  rafi raghad rahul raj rajesh rajiv rakan ralph ramesh rami ramona ramy rana randa rania raquel rasha rashed rashid
  raul ravi rawan rayan rebecca reem reema reggie renee reuben reza rhea rhiannon rhona rhys riaz ricardo richard
  rick riley rima rishi rita riya robert roberto robin rodrigo roger rohan rohit roland ron rory rosa rosalind rosie
  ross rowan roxanne roy ruba rufus rupert russell ruth ryan saad sabrina sachin sadie saeed safa sahar saif salah
  saleh salem salim sally salma salman salwa sam samah samantha samar sameer sameh samer sami samia samir samira
  samuel sana sandeep sandra sanjana sanjay santiago saoirse sara sarah sasha saskia saud scott sean seb sebastian
  selina serena sergio seth shadi shahd shane shannon sharon shaun shauna sheila shelley sherif shireen shirin
  shreya sian sid silvia simon simone sinead siobhan sneha sofia solomon sonia sonya sophia sophie soren stacey stan
  stefan stefano stella steph stephanie stephen steve steven stuart suha sultan sumaya sunil sunita suresh susan
  susie suzanne sven svetlana sylvia tabitha taha tahir tala talal tamara tamer tamsin tania tanya tara tarek tariq
  tasha ted teresa terry tess tessa thabo thea theo thomas tiffany tilly tim tina tobias toby todd tom tomas tommy
  tony tracy travis trevor trish tristan tunde turki tyler ursula usha usman val valerie vanessa varun vera veronica
  vic vicky victor vijay vikram viktor vince vincent vivek vivian wael wafa waleed walid walter wanjiru warren wayne
  wei wendy wes wilf william winston xavier yahya yara yasir yasmeen yasmin yasmine yasser yazan yolanda yousef
  youssef yuki yuri yusuf yvonne zac zach zahid zahra zaid zain zainab zak zara zayed zeina zeynab zeynep ziad zoe
  zubair`;

/** Names that are also words, months or places. They count only where a person is expected. */
export const WORDLIKE_NAMES = `
  amber april art august austin autumn bill brook buck chase chelsea cliff crystal daisy dale dawn dean drew eve faith
  florence frank gene grace grant hazel holly hope hunter iris ivy jade jan jordan joy june lance lily mark mason max may
  miles norm olive pat paris pearl penny poppy ray reed rich rob rose ruby sandy skye sue summer sunny sydney victoria
  violet wade will willow`;

/** Written with a capital, but not people. */
export const PRODUCTS_AND_PLACES = `
  absher adobe airbnb amazon android apple aramex asana aws azure canva careem chrome confluence costco dhl docs docusign
  dropbox ebay etsy excel facebook fedex figma github gitlab gmail google hubspot icloud ikea instagram ipad iphone jira
  keynote kindle linkedin mac macbook microsoft miro netflix notion onedrive oracle outlook paypal photoshop playstation
  powerpoint quickbooks salesforce samsung sap sharepoint sheets shopify skype slack snapchat spotify stripe teams telegram
  tesco tiktok toyota trello twitter uber wetransfer whatsapp windows wordpress xbox xero youtube zendesk zoom
  africa ajman alexandria america amman amsterdam asia australia baghdad bahrain bangalore barcelona beirut berlin birmingham
  boston bristol cairo canada chicago china damascus dammam delhi dhabi doha dubai dublin edinburgh egypt england europe
  france frankfurt geneva germany glasgow heathrow india iraq ireland istanbul italy japan jeddah karachi khobar ksa kuwait
  lagos lebanon leeds lisbon london madinah madrid makkah manama manchester mecca medina milan morocco mumbai munich muscat
  nairobi oman oxford pakistan qatar riyadh rome saudi scotland seattle sharjah singapore spain taif tokyo toronto turkey uae
  uk usa vienna york zurich arabic english french german spanish chinese italian christmas easter eid ramadan umrah
  thanksgiving halloween diwali january february march july september october november december monday tuesday wednesday
  thursday friday saturday sunday today tomorrow tonight yesterday`;
