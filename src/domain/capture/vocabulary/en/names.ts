/** Given names, so that one typed in lower case is still seen. A name that is missing is found by its position. */
export const GIVEN_NAMES = `
  aaliyah aarav aaron abbas abby abdallah abdi abdulaziz abdulla abdullah abdulrahman abeer abel abhishek abigail
  adaeze adam adeel adel adele adil aditi aditya adnan adrian afnan agnes ahlam ahmad ahmed aidan aiden ailsa aisha
  ajay akash akira akram alaa alan alastair albert alberto alejandro aleksandra alessandro alex alexa alexander
  alexandra alexis alfie ali alia alice alicia alina alisha alison aliya allan allen allison alma alvaro alvin alya
  amal aman amanda amani amar amara amaya ameera amelia amelie amer amin amina amir amira amit amjad ammar amna amr
  amy ana anand ananya anas anastasia anders andre andrea andres andrew andy angela angie angus anika anil anisha
  anita anjali ann anna annabel anne anneke annette annie anthony anton antonio anwar anya aoife archie areej ari
  ariel arif arjun arlene arnold arthur arun arwa asad ashley ashraf asif asim asma astrid audra audrey ava aya ayesha
  ayman ayodele aziz bader badr bandar baraa barb barbara barney barry bart basel bashir basil basim basma bassam
  bassem bea beatrice becca becky bella ben benjamin bernadette bernard bernie beth bethan bethany betty beverly
  bianca bilal billy bjorn blake bob bobby bonnie boris brad bradley brandon brenda brendan brent bret brett brian
  bridget bridie britney brittany brooke bruce bruno bryan bryce bryony bushra byron caitlin caitlyn caleb callum
  calvin cameron camila camille cara carina carl carla carlos carly carmen carol carole caroline carolyn carrie casey
  cassandra cassie catherine cathy cecilia cedric celine chad chandra charlene charles charlie charlotte chen cheri
  cheryl chester chiara chidi chinedu chloe chris christian christina christine christopher christy chuck ciara ciaran
  cindy claire clara clare clarissa clark claude claudia clayton clement clifford clint clive cody colette colin
  colleen connie connor conor cora corey cormac cory courtney craig cristina curt curtis cynthia cyrus dalal dalia
  dallin damian damien dan dana dani dania daniel daniela danielle danna danny daria darius darlene darrell darren
  darryl daryl dave davey david dawson deanna deb debbie deborah debra declan deema deepa deepak deirdre delia denise
  dennis derek desmond dev devon dexter diana diane dick diego dima dina divya diya dmitri dolly dolores dominic don
  donald donna dora doris dorothy doug dougal douglas duane duncan dustin dwayne dwight dylan eamon earl ed eddie
  edgar edith edna eduardo edward edwin ehab eileen elaine eleanor elena eli elias elif elijah elise eliza elizabeth
  ella ellen ellie elliot eloise elsa elsie emad eman emeka emil emilia emily emma emmanuel enrique eoin eric erica
  erik erin ernest ernie esme esra ester esther ethan ethel eugene eva evan evelyn everett evie ewan ezra fabian fadi
  fadia fahad fahd faisal farah fares farhan farid farida faris farouk farouq fatima fatimah fatma fawaz fay felicity
  felix fergus fernando filip finn fiona firas flora fouad fran frances francesca francesco francine francis franklin
  fred freddie frederick freya frida gabby gabe gabriel gabriela gail gareth gary gaurav gavin gemma genevieve geoff
  geoffrey george georgia georgie gerald gerard gerry ghada ghassan gideon gilbert gillian gina ginger giulia gladys
  glen glenda glenn gloria gordon grady graham greg gregg gregory greta gretchen gus gwen habib hadeel hadi haifa
  haitham hal hala hamad hamdan hamid hamish hamza hana hanan haneen hani hank hannah hans haris harold harpreet
  harriet harris harry harvey hasan hashim hassan hatem hattie haya hayley hazem heather heba hector heidi helen
  helena henry herb herbert herman hessa hiba hilary hind hiro hisham horace hossam howard howie huda hugh hugo husam
  hussain hussam hussein ian ibrahim ibtisam ida idris ifeoma igor ihab ilya imad iman imogen imran ines inga ingrid
  irene irfan irina isaac isabel isabella isabelle isha isla ismael ismail issa ivan ivo jack jackie jackson jacob
  jacqueline jacques jaime jake jamal james jamie jamil jamila jana jane janet janice janie janine jared jasmine jason
  jasper jassim javier jawad jay jean jeanette jeanne jeff jeffery jeffrey jemima jen jenna jenni jennifer jenny
  jeremy jerome jerry jess jesse jessica jill jim jimmie jimmy jin jo joan joann joanna joanne joao jocelyn jodie jody
  joe joel joey john johnny jon jonah jonas jonathan jorge jose joseph josh joshua josie joyce juan juanita judith
  judy jules julia julian julie juliet julio jumana justin kai kamal kamran kara kareem kareena karen kari karim
  karina karl karla karthik kasia kat kate katherine kathleen kathryn kathy katie katy katya kavya kay kayla keira
  keith kelley kellie kelly kelsey ken kendra kenji kenneth kenny kent kerry kerstin kevin khadija khaled khalid
  khalil kieran kim kimberly kiran kirk kirsten kirsty klaus kofi kris krishna krista kristen kristin kristina kristy
  kumar kunal kurt kwame kyle lachlan laila laith lakshmi lama lamar lamia lana lara larry lars latifa laura lauren
  laurence laurie lavinia layan layla lea leah leanne lee leen leila lena lennox lenny leo leon leonard leroy leslie
  lester leticia lewis liam lila lillian lina linda lindsay lionel lisa liv liz lizzie lloyd logan lois lola lorenzo
  loretta lori lorna lorraine lottie lou louie louis louise lowell lubna luc luca lucas lucia lucy ludo luis luisa
  lujain luke luna luther lydia lyle lynda lynn lynne mabel mack maddie madeleine madison magda magdy maggie magnus
  maha maher mahesh mahmoud mai maisie majed majid malak malcolm malik manal mandy manish manoj mansour manuel marc
  marcia marco marcus marek margaret marge margot maria mariam marian marie marilyn marina mario marion marisa
  marjorie marlon marnie marsha marshall marta martha martin marty marvin marwa marwan mary maryam mateo matilda mats
  matt matteo matthew maureen maurice maxine maya mazen mckenzie meera meg megan mehdi mei mel melanie melinda melissa
  melvin meredith mia michael michal michele michelle mick mickey miguel mike mildred milo mimi mina mindy minh mira
  miranda miriam mishal mitch mitchell mo moe mohamed mohammad mohammed mohsen moira molly mona monica monique morgan
  mostafa moustafa mubarak muhammad muna munir murad murray musa mustafa myles nabil nada nadeem nadeen nader nadia
  nadine nadir naif najla nala nancy naomi nasir nasrin nasser natalia natalie natasha nate nathan nathaniel naveen
  nawaf nawal ned neela neha neil nell ngozi nia niall niamh nicholas nick nico nicola nicole nidal nigel nikhil nikki
  nikolai nils nina nisha nishant nizar noah noel noha noor nora norah norma norman nouf nour noura nuno obi odile ola
  olga oliver olivia ollie olu omar orla osama oscar othman otis otto owen pablo paddy paige pam paolo pascal patrice
  patricia patrick patti patty paul paula paulo pavel pedro peggy percy perry pete peter petra phil philip philippe
  phillip phoebe phyllis pia pierre piotr pippa pooja pradeep prakash priya priyanka prue qasim quentin quinn rachel
  rafael rafi raghad rahul raj rajesh rajiv rakan ralph ramesh rami ramon ramona ramy rana randa randall randy rania
  raquel rasha rashed rashid raul ravi rawan rayan raymond rebecca reem reema reggie regina renee reuben rex reza rhea
  rhiannon rhona rhonda rhys riaz ricardo richard richie rick rickey ricky riley rima rishi rita riya robbie robert
  roberto robin robyn rod rodney rodrigo roger rohan rohit roland ron ronald ronnie rory rosa rosalee rosalind
  rosemary rosie ross rowan roxanne roy ruba rufus rupert russ russell ruth ryan saad sabrina sachin sadie saeed safa
  sahar saif salah saleh salem salim sally salma salman salwa sam samah samantha samar sameer sameh samer sami samia
  samir samira sammy samuel sana sandeep sandra sanjana sanjay sanjeev santiago saoirse sara sarah sasha saskia saud
  scott sean seb sebastian selina serena sergio seth shadi shahd shane shannon shari sharon shaun shauna shawn sheila
  shelley sheri sherif sherri sherry shireen shirin shirley shreya sian sid sidney silvia simon simone sinead siobhan
  sneha sofia solomon sonia sonya sophia sophie soren spencer stacey stacy stan stanley stefan stefano stella steph
  stephanie stephen steve steven stuart suha sultan sumaya sunil sunita suresh susan susanna susie suzanne sven
  svetlana sylvia tabitha taha tahir tala talal tamara tamer tammy tamsin tania tanya tara tarek tariq tasha ted
  teresa terri terry tess tessa thabo thea theo theresa thomas tiffany tilly tim timothy tina tobias toby todd tom
  tomas tommy tony tracey tracy travis trevor trish tristan troy tunde turki tyler ursula usha usman val valerie
  vanessa varun vera vernon veronica vic vicki vickie vicky victor vijay vikram viktor vince vincent virgil vivek
  vivian wael wafa waleed walid wallace wally walt walter wanda wanjiru warren wayne wei wendy wes wesley whitney wilf
  william willie winston xavier yahya yara yasir yasmeen yasmin yasmine yasser yazan yolanda yousef youssef yuki yuri
  yusuf yvonne zac zach zachary zahid zahra zaid zain zainab zak zara zayed zeina zeynab zeynep ziad zoe zubair`;

/** Names that are also words, months or places. They count only where a person is expected. */
export const WORDLIKE_NAMES = `
  amber april art august austin autumn bill brook buck chase chelsea cliff crystal daisy dale dawn dean drew eve faith
  florence frank gene grace grant hazel holly hope hunter iris ivy jade jan jordan joy june lance lily mark mason max
  may miles norm olive paris pat pearl penny poppy rajab ramadan ray reed rich rob rose ruby sandy shaban skye sue
  summer sunny sydney victoria violet wade will willow`;

/** Written with a capital, but not people. */
export const PRODUCTS_AND_PLACES = `
  absher adobe africa airbnb ajman alabama alaska albany aldi alexandria amazon america amman amsterdam android apple
  arabic aramex argentina arizona arkansas asana asia atlanta australia aws azure baghdad bahrain baltimore bangalore
  barcelona beijing beirut berlin birmingham boston brazil bristol brussels cairo calgary california canada canva
  careem carolina carrefour chicago china chinese christmas chrome colorado confluence connecticut cortana costco
  dallas damascus dammam december delhi denver detroit dhabi dhl disney disneyland diwali docs docusign doha dropbox
  dubai dublin easter ebay edinburgh egypt eid england english etsy europe excel facebook february fedex figma florida
  france frankfurt french friday geneva german germany github gitlab glasgow gmail google greece halloween hawaii
  heathrow holland hollywood houston hubspot icloud idaho ikea illinois india indiana instagram iowa ipad iphone iraq
  ireland israel istanbul italian italy january japan jeddah jira july kansas karachi kentucky keynote khobar kindle
  korea kroger ksa kuwait lagos lebanon leeds lidl linkedin lisbon london louisiana mac macbook madinah madrid maine
  makkah manama manchester manhattan march maryland massachusetts mcdonalds mecca medina memphis mexico miami michigan
  microsoft milan minnesota miro mississippi missouri monday montana montreal morocco moscow mumbai munich muscat
  nairobi nashville nebraska netflix nevada norway notion november october ohio oklahoma olly omaha oman onedrive
  oracle oregon orlando orleans outlook oxford pakistan paypal pennsylvania philadelphia phoenix photoshop pittsburgh
  playstation poland portland portugal powerpoint qatar quickbooks riyadh rome russia sacramento safeway salesforce
  samsung sap saturday saudi scotland seattle september sharepoint sharjah sheets shopify singapore siri skype slack
  snapchat spain spanish spotify starbucks stripe sunday superbowl sweden switzerland taif tampa target teams telegram
  tennessee tesco texas thailand thanksgiving thursday tiktok today tokyo tomorrow tonight toronto toyota trello
  tuesday tulsa turkey twitter uae uber uk umrah usa utah vancouver vegas vermont vienna walgreens walmart washington
  wednesday wetransfer whatsapp windows wisconsin wordpress wyoming xbox xero yesterday york youtube zendesk zoom
  zurich`;
