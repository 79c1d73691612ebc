/** Given names, so that one typed in lower case is still seen. A name that is missing is found by its position. */
export const GIVEN_NAMES = `
  aaliyah aarav aaron abbas abby abdallah abdulaziz abdullah abdulla abdulrahman abeer abigail adam adeel adel aditi aditya
  adnan adrian afnan ahlam ahmad ahmed aidan aiden aisha ajay akira akram alaa alan albert alex alexa alexander alexandra
  alfie ali alia alice alicia alina alison aliya alya amal aman amanda amani amar amelia amer amin amina amir amira amit
  amjad ammar amna amr amy ana ananya anas anders andre andrea andrew andy angela angus anika anil anita anjali ann anna
  anne annie anthony antonio anwar aoife areej arif arjun arthur arun arwa asad ashley ashraf asif asim asma aunty ava aya
  ayesha ayman aziz badr bader bandar barbara barry basel bashir basil basim basma bassam bassem bea beatrice becky bella
  ben benjamin beth bethany betty bianca bilal billy blake bob bobby brad brandon brenda brendan brett brian bridget bruce
  bruno bryan bushra caitlin caleb callum cameron camila cara carl carla carlos carmen carol caroline carrie catherine
  cathy celine charles charlie charlotte chen cheryl chidi chloe chris christian christina christine christopher ciara
  cindy claire clara claudia clive cody colin connor conor craig cynthia dalal dalia damian dan dana dani dania daniel
  daniela danielle danny darren dave david debbie deborah declan deema deepa deepak denise dennis derek dev diana diane
  diego dima dina divya dmitri dominic donna doug douglas duncan dylan ed eddie edward ehab eleanor elena eli elias elif
  elijah elise eliza elizabeth ella ellen ellie elliot eman emeka emil emilia emily emma eric erica erik erin esra esther
  ethan eva evan evelyn evie ewan fadi fahad fahd faisal farah fares farhan farid farida faris farouk fatima fatma fawaz
  felix fergus fernando finn fiona firas fouad fran francesca francis fred freddie freya gabriel gabriela gail gareth
  gary gavin gemma geoff george georgia gerald ghada ghassan gillian gina giulia glen gloria gordon graham greg greta
  gwen habib hadeel hadi haifa haitham hala hamad hamdan hamid hamish hamza hana hanan haneen hani hank hannah hans
  harriet harris harry harvey hasan hashim hassan hatem haya hayley hazem heather heba hector heidi helen helena henry
  hessa hiba hind hiro hisham hossam howard huda hugh hugo husam hussain hussein ian ibrahim idris igor ihab imad iman
  imogen imran ines ingrid irene irfan isaac isabel isabella isabelle isla ismail issa ivan jack jackie jacob jake jamal
  james jamie jamil jamila jane janet janice jared jasmine jason jassim javier jawad jay jean jeff jen jenna jennifer jenny
  jeremy jerry jess jesse jessica jill jim jimmy jin jo joan joanna joanne joao joe joel joey john johnny jon jonas
  jonathan jorge jose joseph josh joshua josie joyce juan judith judy julia julian julie juliet jumana justin kai kamal
  kamran karen karim kareem karina karl kat kate katherine kathy katie katy kavya kayla keith kelly ken kenji kenneth
  kerry kevin khadija khaled khalid khalil kieran kim kiran kirsty kofi krishna kristen kumar kwame kyle laila laith lama
  lamia lana lara larry lars latifa laura lauren layan layla lea leah lee leen leila lena leo leon leslie lewis liam lina
  linda lindsay lisa liz lizzie logan lola lorraine louis louise lubna luca lucas lucia lucy luis lujain luke luna lydia
  lynn maddie madison maggie magdy maha maher mahmoud mai maisie majed majid malak malcolm malik manal manoj mansour
  manuel marc marco marcus margaret maria mariam marie marina mario marion marta martha martin marwa marwan mary maryam
  mateo matt matteo matthew maya mazen meera meg megan mehdi mei mel melanie melissa mia michael michelle mick miguel mike
  mina mira miranda miriam mishal moe mohamed mohammad mohammed mohsen molly mona monica morgan mostafa moustafa mubarak
  muhammad muna munir murad musa mustafa nabil nada nadeem nader nadia nadine naif najla nancy naomi nasir nasser natalie
  natasha nate nathan naveen nawaf nawal neha neil ngozi niall niamh nick nicola nicole nidal nigel nikhil nikki nina
  nisha nizar noah noha noor nora norah nouf nour noura olga oliver olivia ollie omar osama oscar othman owen pablo pam
  paolo patricia patrick paul paula pedro pete peter phil philip phoebe pierre pooja pradeep prakash priya priyanka qasim
  rachel rafael raghad rahul raj rajesh rakan ralph rami ramy rana randa rania raquel rasha rashed rashid ravi rawan rayan
  rebecca reem reema reza rhys ricardo richard rick riley rima rita riya robert roberto robin roger rohan rohit ron rory
  rosa rosie ross roy ruba rupert russell ruth ryan saad sabrina saeed safa sahar saif salah saleh salem salim sally salma
  salman salwa sam samah samantha samar sameer samer sami samia samir samira samuel sana sandeep sandra sanjay sara sarah
  sasha saud scott sean seb sebastian sergio seth shadi shahd shane shannon sharon shaun sheila sherif shireen shreya
  simon simone siobhan sneha sofia sonia sophia sophie stacey stan stefan stella steph stephanie stephen steve steven stuart
  suha sultan sunil sunita suresh susan susie suzanne sven taha tala talal tamara tamer tania tanya tara tarek tariq ted
  teresa terry tess tessa theo thomas tiffany tim tina toby todd tom tomas tommy tony tracy travis trevor tunde turki
  tyler usman valerie vanessa vera veronica vicky victor vijay vikram vincent vivek wael wafa waleed walid walter wayne
  wei wendy william xavier yahya yara yasir yasmin yasmine yasser yazan yousef youssef yuki yusuf yvonne zac zach zahra
  zaid zain zainab zak zara zayed zeina zeynep ziad zoe`;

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
