/** Common names: the Arabic spellings, then the Latin ones. The first of each is the usual one. */
export const NAMES_IN_BOTH_SCRIPTS = `
  أحمد Ahmed Ahmad | محمد Mohammed Mohamed Mohammad Mohamad Muhammad Muhammed | محمود Mahmoud Mahmood Mahmud | علي Ali Aly
  عمر Omar Umar | عمرو Amr | خالد Khalid Khaled | عبدالله Abdullah Abdallah Abdulla Abdalla | عبدالعزيز Abdulaziz Abdelaziz
  عبدالرحمن Abdulrahman Abdelrahman Abdurrahman | عبدالملك Abdulmalik | عبدالكريم Abdulkarim Abdelkarim | فهد Fahad Fahd
  عبدالمجيد Abdulmajeed Abdulmajid | عبداللطيف Abdullatif | فيصل Faisal Faysal | سعد Saad | سعود Saud Saoud | سلطان Sultan
  سعيد Saeed Saied | سلمان Salman | سليمان Sulaiman Suleiman Soliman | سالم Salem | سليم Salim Saleem Selim | سامي Sami Samy
  سامر Samer | سمير Samir Sameer | سامح Sameh | صالح Saleh Salih | صلاح Salah | طارق Tariq Tarek Tareq Tarik | طلال Talal
  يوسف Yousef Youssef Yusuf Yousuf Yousif | إبراهيم Ibrahim Ebrahim | إسماعيل Ismail Ismael | حسن Hassan Hasan | حمد Hamad
  حسين Hussein Hussain Husain | حسام Hossam Hussam Husam | حمزة Hamza Hamzah | حامد Hamed | حميد Hamid Hameed | حاتم Hatem Hatim
  حمدان Hamdan | حازم Hazem Hazim | هشام Hisham Hesham | هاشم Hashim Hashem | هاني Hani Hany | هيثم Haitham Haytham | هادي Hadi
  وليد Waleed Walid | وائل Wael | وسام Wissam Wisam | وسيم Wasim Waseem | ياسر Yasser Yasir Yaser | يحيى Yahya Yehia | يزن Yazan
  ياسين Yassin Yasin Yaseen | يزيد Yazeed Yazid | يونس Younes Younis Yunus | يعقوب Yaqoub Yacoub | زياد Ziad Ziyad Zeyad
  زيد Zaid Zayd | زايد Zayed | زكريا Zakaria | زين Zain Zein | ماجد Majed Majid Maged | مجدي Magdy Majdi | ماهر Maher | مازن Mazen Mazin
  مالك Malik Malek | مروان Marwan | مصطفى Mustafa Mostafa Moustafa | منصور Mansour Mansoor | مبارك Mubarak | مراد Murad Mourad
  مشعل Mishal Meshal | مشاري Mishari Meshari | معاذ Moaz Muath | معتز Moataz Mutaz | محسن Mohsen Mohsin | منير Munir Mounir
  موسى Musa Mousa Moussa | مهدي Mahdi Mehdi | مهند Muhannad Mohannad | ممدوح Mamdouh | ناصر Nasser Nasir Naser | نايف Naif Nayef
  نواف Nawaf | نبيل Nabil Nabeel | نادر Nader Nadir | نزار Nizar | نضال Nidal | نديم Nadim Nadeem | بدر Badr Bader | بندر Bandar
  بلال Bilal Belal | باسل Basel Basil Bassel | باسم Basem Bassem Basim | بسام Bassam | بشار Bashar | بشير Bashir Basheer
  تركي Turki | تامر Tamer | ثامر Thamer | توفيق Tawfiq Tawfik | تميم Tamim | جمال Jamal Gamal | جميل Jamil Jameel | جاسم Jassim Jasim
  جابر Jaber | جعفر Jaafar Jafar | جواد Jawad | جلال Jalal Galal | جاد Jad | راشد Rashid Rashed | رامي Rami Ramy | رائد Raed
  راكان Rakan | ريان Rayan Rayyan | رياض Riad Riyad | رضا Reda Rida Reza | ربيع Rabih Rabie | شريف Sherif Sharif | شادي Shadi Shady
  عادل Adel Adil | عامر Amer | عمار Ammar | عماد Emad Imad | عصام Essam Issam | عثمان Othman Osman Usman | عدنان Adnan | عباس Abbas
  عزيز Aziz | علاء Alaa | عيسى Issa Eissa Essa | عاصم Asim Assem | عاطف Atef | عمران Imran Omran | غسان Ghassan | غازي Ghazi
  فادي Fadi Fady | فارس Faris Fares | فراس Firas Feras | فؤاد Fouad Fuad | فواز Fawaz | فاروق Farouk Farouq | فريد Farid Fareed
  قاسم Qasim Kassem | كريم Karim Kareem | كمال Kamal | ليث Laith | لؤي Louay Luay | خليل Khalil | خليفة Khalifa | داود Dawood Daoud
  أسامة Osama Usama | أشرف Ashraf | أيمن Ayman | أمجد Amjad Amgad | أمير Amir Ameer | أمين Amin Ameen | أنس Anas | أنور Anwar
  أكرم Akram | إياد Iyad Eyad | إيهاب Ehab Ihab | آدم Adam | أدهم Adham | إلياس Elias Ilyas | إدريس Idris | سيف Saif Seif
  طه Taha | طاهر Taher Tahir | حيدر Haider Haidar | فاطمة Fatima Fatma Fatimah | عائشة Aisha Ayesha Aysha | خديجة Khadija
  مريم Maryam Mariam | زينب Zainab Zeinab Zaynab | سارة سارا Sara Sarah | نورة نورا Noura Nora Norah Nourah | نور Noor Nour
  ليلى Layla Laila Leila | ريم Reem Rim | ريما Rima Reema | دانة دانا Dana Danah | هند Hind Hend | هدى Huda Hoda | هالة Hala
  هبة Heba Hiba | هيا Haya | هيفاء هيفا Haifa | هناء Hana Hanaa | حنان Hanan | حنين Haneen | حصة Hessa Hissa | منى Mona Muna
  مها Maha | مي Mai | منال Manal | منيرة Munira Muneera | مروة Marwa | ملك ملاك Malak | مايا Maya | ندى Nada | نادية Nadia
  نادين Nadine Nadeen | نوف Nouf | نوال Nawal | نهى Noha Nuha | نجلاء Najla Naglaa | نسرين Nisreen Nesrine | رنا Rana | رشا Rasha
  رانيا رانية Rania | روان Rawan | رغد Raghad | رهف Rahaf | ربى ربا Ruba | رندة Randa | رزان Razan | رولا Rola Rula | سلمى Salma
  سلوى Salwa | سمر Samar | سميرة Samira Sameera | سامية Samia | سحر Sahar | سناء Sana Sanaa | سمية Sumaya Somaya | سعاد Suad Souad
  سهى Suha Soha | شيماء Shaimaa Shaima | شهد Shahd Shahad | شيرين Shireen Sherine Shirin | شيخة Shaikha | صفاء Safa Safaa
  عبير Abeer Abir | علياء Alia Alya | غادة Ghada | فرح Farah | فريدة Farida | لينا لينة Lina Leena | لمى Lama | لمياء Lamia
  لبنى Lubna | لجين Lujain | ليان Layan | لطيفة Latifa | لارا Lara | لانا Lana | دينا Dina | ديما ديمة Dima Deema | داليا Dalia
  دلال Dalal | دعاء Doaa Duaa | دانيا Dania | ياسمين Yasmin Yasmine Yasmeen | يارا Yara | أمل Amal | أميرة Amira Ameera
  أسماء Asma Asmaa | أماني Amani Amany | آمنة Amna | آية Aya | إيمان Eman Iman | إسراء Esraa Israa | أروى Arwa | أريج Areej
  ابتسام Ibtisam | بسمة Basma | بشرى Bushra | تالا Tala | جنى Jana | جمانة Jumana | زينة Zeina Zaina | زهراء Zahra | وفاء Wafa Wafaa
  خلود Khulood Kholoud | هديل Hadeel | جورج George | جون John | جيمس James | جاك Jack | جوزيف Joseph | توم Tom | توماس Thomas
  طوني توني Tony | مايكل Michael | مايك Mike | ميشيل ميشال Michel Michelle | بيتر Peter | بول Paul | مارك Mark Marc | ديفيد David
  دانيال Daniel | داني Danny Dani | سام Sam | أليكس Alex | كريس Chris | ستيف Steve | روبرت Robert | ريتشارد Richard | أندرو Andrew
  ويليام وليام William | هاري Harry | كيفن Kevin | بوب Bob | إيلي Elie | بيار Pierre | باتريك Patrick | راج Raj | كومار Kumar
  ماري Mary Marie | ماريا Maria | ليزا Lisa | ليندا Linda | لورا Laura | كارين Karen | كارلا Carla | كارول Carol | إيما Emma
  إيميلي Emily | جين Jane | جوليا Julia | جيسيكا Jessica | جينيفر Jennifer | سوزان Susan Suzanne | ساندرا Sandra | نانسي Nancy
  ريتا Rita | ديانا Diana | كريستين Christine | كاترين Catherine | صوفي Sophie | صوفيا Sophia Sofia | أليس Alice | بريا Priya`;
