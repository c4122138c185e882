subskill: Boundaries
questions:
  - id: bnd-026
    difficulty: hard
    topic: video game adaptive music
    passage: |-
      A film’s score unfolds identically at every screening. In a video game with adaptive music, the order in which the composer’s cues—short passages, each written so that it can lead smoothly into whichever one the player’s next move ______ not settled until the game is under way.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'triggers are heard—is'
        mistake: |-
          This dash lands neatly before the main verb, but it traps “are heard” inside the interruption. Outside, “in which the composer’s cues” is left with no verb.
      - text: 'triggers—are heard is'
        correct: true
      - text: 'triggers, are heard—is'
        mistake: |-
          The comma seems to close the phrase starting with “each.” But the whole description of the cues ends there, so the dash has come two words too late.
      - text: 'triggers—are heard, is'
        mistake: |-
          The dash is placed well, and a pause between two verbs feels natural. That comma, though, cuts the subject, “the order,” off from its verb, “is.”
    rationale: |-
      The interruption defines “cues” and runs from “short passages” through “triggers,” so the second dash goes there. What remains is “the order in which the composer’s cues are heard is not settled.” “Are heard” belongs to “cues,” and “is” belongs to “order,” with no comma before it.
      To test a pair of dashes, delete everything between them and check that each subject still has its verb.

  - id: bnd-027
    difficulty: easy
    topic: maple samara flight
    passage: |-
      Each maple seed is attached to a thin, papery wing. When the seed drops from the tree, the wing makes it whirl like the blade of a ______ spinning motion slows the seed’s fall and gives the wind more time to carry it away.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'helicopter. This'
        correct: true
      - text: 'helicopter, this'
        mistake: |-
          The two ideas are closely related, which makes a comma tempting. Each is a full sentence, however, and joining them with only a comma creates a comma splice.
      - text: 'helicopter this'
        mistake: |-
          With no mark here, the statement about the wing runs straight into the statement about the spinning motion. The result is a run-on sentence.
      - text: 'helicopter and, this'
        mistake: |-
          “And” can link two complete thoughts, but the comma has to come before it. Placed afterward, the comma cuts “and” off from the clause it introduces.
    rationale: |-
      Read each side of the blank separately. “The wing makes it whirl like the blade of a helicopter” is a complete thought. So is “this spinning motion slows the seed’s fall.” A period keeps the two apart.
      When a new subject and verb begin after a finished thought, look for a mark strong enough to end a sentence.

  - id: bnd-028
    difficulty: medium
    topic: census undercounts
    passage: |-
      Censuses tend to miss young children more often than they miss school-age ones. After interviewing dozens of families whose toddlers divide their time between two homes, demographer and former census ______ that each household often assumes the other has reported the child.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'taker Inês Carvalho concluded'
        correct: true
      - text: 'taker, Inês Carvalho, concluded'
        mistake: |-
          Paired commas look tidy, but they mark the name as removable. Take it out and you get “demographer and former census taker concluded,” which doesn’t work.
      - text: 'taker, Inês Carvalho concluded'
        mistake: |-
          This treats the job titles as part of the introduction. The introduction has already ended at “homes,” and the titles attach directly to the name.
      - text: 'taker Inês Carvalho, concluded'
        mistake: |-
          The title and name are correctly left together, but the comma after them separates the sentence’s subject from its verb, “concluded.”
    rationale: |-
      “Demographer and former census taker” works as a title, just as “Doctor” would. The name that follows is essential because it tells you who is meant, so no commas go around it. The subject then leads directly into “concluded.”
      If a job description comes right before a name and has no “a” or “the” of its own, leave the commas out.

  - id: bnd-029
    difficulty: hard
    topic: Hello Girls operators
    passage: |-
      That the Hello Girls, the bilingual switchboard operators who connected calls for American forces in France during World War I, had worn army uniforms and answered to army officers was a matter of ______ until 1977, by which time most of them had died, did Congress grant them the status of veterans.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'record, yet not'
        correct: true
      - text: 'record, not'
        mistake: |-
          The opening “that” can make the first half seem dependent, needing only a comma. But that half has a main verb, “was,” so this splices two complete clauses.
      - text: 'record, however, not'
        mistake: |-
          “However” expresses the right contrast but is an adverb, which can’t join clauses. With just commas around it, the sentence is a comma splice.
      - text: 'record not'
        mistake: |-
          “A matter of record not until 1977” may sound passable at first. Read on: “did Congress grant” shows that a second clause has been fused to the first.
    rationale: |-
      Both halves are independent clauses in disguise. In the first, the whole “that” clause is the subject of “was a matter of record.” The second is inverted: “not until 1977 did Congress grant” means “Congress didn’t grant until 1977.” A comma plus the conjunction “yet” joins them.
      Put unusual clauses into everyday word order before deciding whether they could stand alone.

  - id: bnd-030
    difficulty: easy
    topic: cushion plant microclimates
    passage: |-
      High in the Andes, cushion plants grow in low, tightly packed mounds. These mounds block the ______ and hold moisture, creating sheltered spots where the seedlings of less hardy species can survive.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'wind trap heat,'
        mistake: |-
          Blocking the wind and trapping heat are separate actions. Without a comma between them, the words blur together into “the wind trap heat.”
      - text: 'wind; trap heat,'
        mistake: |-
          This uses a semicolon after one item and a comma after the next. The items of a single list need the same kind of separator.
      - text: 'wind, trap, heat,'
        mistake: |-
          The first comma is right, but the one after “trap” splits that verb from its object. “Trap heat” is one item in the list.
      - text: 'wind, trap heat,'
        correct: true
    rationale: |-
      The sentence lists three things the mounds do: block the wind, trap heat, and hold moisture. These are short items with no punctuation inside them, so commas are all you need to separate them.
      Count the items in a series first. Then put commas between the items and none in the middle of one.

  - id: bnd-031
    difficulty: hard
    topic: poll nonresponse
    passage: |-
      Pollsters can compensate for a shortage of, say, young respondents by giving extra weight to those they do reach. Should the people who ignore a survey differ from those who complete it in some respect that no demographic category ______ amount of such weighting can be counted on to remove the bias.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'captures, however, no'
        correct: true
      - text: 'captures; however, no'
        mistake: |-
          This is the familiar way to put “however” between two complete clauses. Here the part beginning “should” is only a condition, so it can’t stand before a semicolon.
      - text: 'captures, however; no'
        mistake: |-
          “However” does belong with the first part, since it signals a turn from the previous sentence. But that part is dependent, and the semicolon strands it as a fragment.
      - text: 'captures, however no'
        mistake: |-
          This uses “however” as though it were “but.” It is an interrupting adverb here and needs a comma on each side before the main clause starts.
    rationale: |-
      “Should the people who ignore a survey differ” means “if the people who ignore a survey differ.” That makes everything through “captures” a dependent clause. The only main clause begins with “no amount,” so commas, which also set off “however,” are the right marks.
      When “should,” “had,” or “were” opens a sentence that isn’t a question, try substituting “if.”

  - id: bnd-032
    difficulty: medium
    topic: site-specific dance
    passage: |-
      Choreographer Noelani Kealoha created her best-known dance for the stairwell of a parking garage. Theaters that invite her to restage the piece soon run into a basic ______ without the railings and landings that shaped its every movement, little of the dance remains to be performed.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'problem,'
        mistake: |-
          A comma makes the “without” phrase look like a harmless aside. Yet complete clauses stand on both sides of that phrase, and commas alone can’t connect them.
      - text: 'problem:'
        correct: true
      - text: 'problem'
        mistake: |-
          “A basic problem without the railings” reads smoothly for a moment. Then “little of the dance remains” arrives as a second main clause attached by only a comma.
      - text: 'problem, which'
        mistake: |-
          “Which” starts a description of the problem but has no role in the words that follow. “Remains” already has its own subject, “little of the dance.”
    rationale: |-
      The clause ending in “a basic problem” is complete and makes you ask what the problem is. The rest of the sentence, starting with “without the railings,” is another complete clause that answers the question. A colon introduces that kind of explanation.
      Read to the period before choosing, since a phrase after the blank may be opening a new clause.

  - id: bnd-033
    difficulty: hard
    topic: Assyrian merchants at Kanesh
    passage: |-
      From the city of Assur to the Assyrian merchants settled at Kanesh, some six weeks away by donkey, came woolen textiles and tin (the latter, essential for making bronze, having been mined still farther ______ the opposite direction, once those goods had found Anatolian buyers, went silver and gold.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'east), in'
        mistake: |-
          The opening resembles a long introductory phrase, which would take a comma. It is really a full clause with the verb “came,” so this creates a comma splice.
      - text: 'east; in'
        mistake: |-
          A semicolon does suit the two main clauses, but the parenthesis that opened before “the latter” is never closed. Parentheses have to come in pairs.
      - text: 'east); in'
        correct: true
      - text: 'east) in'
        mistake: |-
          This closes the aside, but a parenthesis can’t also separate clauses. Remove the aside and “came woolen textiles and tin” runs into a second statement about silver and gold.
    rationale: |-
      The aside about tin ends at “east,” so close the parenthesis there. Outside it are two clauses whose verbs come before their subjects: textiles and tin came from Assur, and silver and gold went in the opposite direction. Both are independent, so a semicolon follows the parenthesis.
      A parenthesis never replaces the punctuation that the surrounding sentence would need without it.

  - id: bnd-034
    difficulty: easy
    topic: kangaroo rat water balance
    passage: |-
      The kangaroo rat, a small rodent of North America’s ______ can go its whole life without taking a drink. Its body produces water while breaking down dry seeds, and its highly efficient kidneys let very little of that water go to waste.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'deserts'
        mistake: |-
          It’s true that a subject usually runs straight into its verb. Here, though, a description opened by a comma comes between them and has to be closed.
      - text: 'deserts;'
        mistake: |-
          A semicolon needs a complete sentence on each side. The words before this one name and describe the animal but contain no verb.
      - text: 'deserts,'
        correct: true
      - text: 'deserts:'
        mistake: |-
          A colon can introduce a surprising fact, but only after a complete statement. This one would separate “the kangaroo rat” from its verb, “can go.”
    rationale: |-
      “A small rodent of North America’s deserts” is extra information about the kangaroo rat. The sentence works without it: “The kangaroo rat can go its whole life without taking a drink.” A comma opens the description, so a comma must close it.
      Extra information in the middle of a sentence takes matching marks on both sides.

  - id: bnd-035
    difficulty: medium
    topic: hoatzin digestion
    passage: |-
      The hoatzin, a leaf-eating bird of South America, digests its meals somewhat as a cow does. Among the consequences of relying on bacteria to ferment leaves in a greatly enlarged pouch of the ______ a manure-like odor, a shortage of room for flight muscles, and a need for long rests after feeding.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'esophagus, are'
        mistake: |-
          A long opening phrase often ends with a comma. This one leads directly into the verb because the sentence is inverted, and a comma would break that link.
      - text: 'esophagus are'
        correct: true
      - text: 'esophagus are:'
        mistake: |-
          The list makes a colon tempting, but a colon must follow a complete clause. “Among the consequences are” is unfinished until the list supplies its subject.
      - text: 'esophagus are,'
        mistake: |-
          Commas go between the items of a series, not in front of the first. This one separates the verb from the three things that serve as its subject.
    rationale: |-
      This sentence is in reverse order. Turned around, it says that an odor, a shortage of room, and a need for rest “are among the consequences” of the bird’s digestion. You wouldn’t punctuate either side of “are” in that version, and you shouldn’t here.
      A list that is part of the sentence’s core needs no mark to introduce it.

  - id: bnd-036
    difficulty: hard
    topic: shrinkflation research
    passage: |-
      A cereal maker facing higher costs can either raise its price or shrink its box. But if the cost per ounce ends up the same, why should the loss of sales depend, as research on “shrinkflation” suggests it does, on which of the two ______ The likeliest explanation is that shoppers remember prices better than weights.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'the company has chosen.'
        mistake: |-
          The last clause is an indirect question, which suggests a period. End punctuation follows the main clause, though, and “why should the loss of sales depend” asks something directly.
      - text: 'has the company chosen?'
        mistake: |-
          The question mark is right, but the main clause already has question order in “should the loss.” The clause after “on” is embedded and keeps its subject first.
      - text: 'has the company chosen.'
        mistake: |-
          This gets both decisions backward. It flips the subject and verb in an embedded clause, then ends a direct “why” question with a period.
      - text: 'the company has chosen?'
        correct: true
    rationale: |-
      Make two separate decisions. The main clause, “why should the loss of sales depend,” is a direct question, so the sentence ends with a question mark. The clause starting with “which of the two” is merely the object of “on,” so it uses statement order: “the company has chosen.”
      In a question that contains another question, only the main clause flips its subject and verb.

  - id: bnd-037
    difficulty: medium
    topic: Dutch water boards
    passage: |-
      The oldest of the Netherlands’ water boards were formed in the Middle Ages for the sole purpose of keeping low-lying land dry. The boards’ duties now extend well beyond flood ______ they also treat sewage and monitor the quality of the water in canals and lakes.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'control; however,'
        mistake: |-
          This makes “however” contrast the two halves of the sentence, but they agree. Treating sewage is an example of a duty that goes beyond flood control.
      - text: 'control, however,'
        mistake: |-
          Commas can surround “however” inside a single clause. Here a new main clause begins with “they also treat,” and a comma is too weak to attach it.
      - text: 'control, however;'
        correct: true
      - text: 'control however'
        mistake: |-
          Leaving out all punctuation fuses two complete statements and gives the reader no way to tell which one “however” belongs to.
    rationale: |-
      There are two independent clauses, so you need a semicolon. To place it, find the contrast. The boards once had a single purpose; now their duties are broader. That turn happens between the previous sentence and the first clause, so “however” stays with the first clause and the semicolon follows it.
      Let the logic decide which side of a semicolon a transition goes on.

  - id: bnd-038
    difficulty: easy
    topic: Javanese batik
    passage: |-
      To make batik, a Javanese artisan draws a pattern in hot wax, using a small copper tool; dips the cloth in dye, which colors only the unwaxed ______ and boils the fabric, melting the wax away to reveal the design.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'areas,'
        mistake: |-
          A comma comes before the last item of a simple list. This list separated its first two steps with a semicolon, so it has to continue that way.
      - text: 'areas:'
        mistake: |-
          A colon would announce an explanation of the unwaxed areas. What actually follows is the third step, which is equal to the other two.
      - text: 'areas;'
        correct: true
      - text: 'areas'
        mistake: |-
          With nothing to mark the end of the second step, the sentence seems to say that the dye colors the cloth “and boils the fabric.”
    rationale: |-
      The artisan does three things: draws, dips, and boils. Each step contains a comma of its own, so semicolons are used to keep the steps apart. One appears after “tool,” and a matching one belongs after “areas.”
      When a blank falls in a long list, check which mark already separates the other items.

  - id: bnd-039
    difficulty: hard
    topic: water strider legs
    passage: |-
      A water strider’s leg can press a deep dimple into a pond without getting wet. Wax secreted onto the leg’s surface, thousands of microscopic hairs tilted in a single direction, air trapped in the still finer grooves that run along each ______ work together to keep the water from gaining a hold.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'hair—all of which'
        mistake: |-
          A dash fits, but “which” turns the ending into a dependent clause. Since the list before it has no main verb either, the whole thing is a fragment.
      - text: 'hair; all of these'
        mistake: |-
          “Secreted,” “tilted,” and “trapped” look like main verbs, but they only describe nouns. The opening is a bare list and can’t stand before a semicolon.
      - text: 'hair, all of which'
        mistake: |-
          This sounds natural because “all of which” often follows a list. It works only when the sentence has a main clause elsewhere, and this one would have none.
      - text: 'hair—all of these'
        correct: true
    rationale: |-
      The sentence opens with three noun phrases: wax, hairs, and air, each followed by a description. None is a clause, so the main clause must come afterward. “All of these work together” supplies it, and a dash is the mark that links an opening list to the statement summing it up.
      Before accepting “which,” make sure the sentence has a main verb somewhere else.

  - id: bnd-040
    difficulty: easy
    topic: Achebe’s proverbs
    passage: |-
      Igbo proverbs enrich the dialogue in three early novels by Nigerian author Chinua Achebe: *Things Fall Apart*, published in ______ published in 1960; and *Arrow of God*, published in 1964. Characters use the sayings to persuade, warn, and tease one another.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: '1958; *No Longer at Ease*,'
        correct: true
      - text: '1958, *No Longer at Ease*;'
        mistake: |-
          The two marks are swapped. This groups the second title with the first book’s date and cuts it off from its own date, 1960.
      - text: '1958, *No Longer at Ease*,'
        mistake: |-
          Commas alone don’t show where the first item stops. They also fail to match the semicolon that separates the second book from the third.
      - text: '1958; *No Longer at Ease*;'
        mistake: |-
          The first semicolon is correct, but the second makes “published in 1960” a separate item, as though it were one of the novels.
    rationale: |-
      Each item in this list has the same shape: a title, a comma, and a publication date. Semicolons divide one item from the next, as you can see after “1960.” So a semicolon follows “1958,” and a comma follows the second title.
      Use a finished item in the list as your model for the unfinished one.

  - id: bnd-041
    difficulty: medium
    topic: agrivoltaic shade
    passage: |-
      In hot, dry regions, mounting solar panels above a vegetable field can benefit both the crop and the equipment. Shade cast by the panels slows evaporation from the ______ vapor released by the plants growing underneath cools the panels, which generate electricity more efficiently at lower temperatures.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'soil, water'
        mistake: |-
          “Soil, water” can look like the start of a list. In fact “water vapor” is the subject of a new clause, so the comma produces a splice.
      - text: 'soil; water'
        correct: true
      - text: 'soil water'
        mistake: |-
          “Soil water vapor” seems to be one phrase until you reach “cools.” That verb needs its own subject, which shows that two sentences have been run together.
      - text: 'soil, with water'
        mistake: |-
          “With” could introduce a phrase built on “cooling.” The text says “cools,” a main verb whose subject can’t be the object of a preposition.
    rationale: |-
      Find the subject-verb pairs: “shade slows” and “water vapor cools.” The words “cast” and “released” just describe those subjects. Since there are two independent clauses, one for each benefit, a semicolon is needed where the first ends, after “soil.”
      A subject can sit far from its verb, so keep reading until you’ve matched every verb to one.

  - id: bnd-042
    difficulty: hard
    topic: nutrition label design
    passage: |-
      A nutrition label’s design can improve diets even if no shopper reads it. Faced with printing a stark black warning on any snack whose sugar content exceeds a set limit, manufacturers may quietly change their ______ whether the warnings on the products left unchanged deter anyone from buying them is a separate matter.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'recipes; for instance,'
        mistake: |-
          The pattern is familiar, but it presents the last clause as an example of changing a recipe. That clause raises “a separate matter” and illustrates nothing before it.
      - text: 'recipes, for instance,'
        mistake: |-
          “Whether” seems to start a dependent clause that a comma could attach. That clause is the subject of “is,” making the ending independent and the comma a splice.
      - text: 'recipes: for instance,'
        mistake: |-
          A colon and “for instance” promise a sample of the recipe changes. Instead, the sentence moves on to a different issue, the effect of warnings on buyers.
      - text: 'recipes, for instance;'
        correct: true
    rationale: |-
      The ending is an independent clause: its subject runs from “whether” to “them,” and its verb is “is.” A semicolon must therefore divide the sentence. Now ask which half is the example. Manufacturers’ changing their recipes shows how an unread label can improve diets, so “for instance” closes the first half.
      A transition can point back to the previous sentence even from the end of its clause.

  - id: bnd-043
    difficulty: easy
    topic: whirligig beetle eyes
    passage: |-
      Each of a whirligig beetle’s eyes is divided into two parts. As the insect swims along the surface of a pond, the upper parts scan the air while the lower parts look into the water, where ______ and other hungry predators may be waiting.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'fish frogs,'
        mistake: |-
          Fish and frogs are two different kinds of predator. With no comma between the words, they read as the name of a single animal.
      - text: 'fish; frogs,'
        mistake: |-
          Semicolons are for lists whose items contain commas. These items are simple, and mixing a semicolon with a comma makes the series inconsistent.
      - text: 'fish, frogs,'
        correct: true
      - text: 'fish: frogs,'
        mistake: |-
          A colon suggests that what follows will explain or give examples of “fish.” Frogs are simply the next item in the same series.
    rationale: |-
      Three things may be waiting in the water: fish, frogs, and other hungry predators. Together they form a simple series, and the items in a simple series are divided by commas.
      If you spot “and” just after a blank, look backward to see whether it is finishing a list of three or more items.

  - id: bnd-044
    difficulty: hard
    topic: Hittite peace treaty
    passage: |-
      Egypt and the Hittites had fought for generations over Syria. The peace that Hattusili III, who ruled the Hittite Empire from Hattusa (a city whose ruins have yielded clay copies of the ______ with Ramesses II around 1259 BCE held for as long as that empire survived.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'treaty) concluded'
        mistake: |-
          The parenthesis closes in the right spot, but it sits inside a larger aside beginning “who ruled.” That aside opened with a comma and still needs its closing one.
      - text: 'treaty concluded),'
        mistake: |-
          “The treaty concluded” sounds like a unit. Putting “concluded” inside the parentheses, though, leaves “that Hattusili III” without a verb to say what he did.
      - text: 'treaty), concluded,'
        mistake: |-
          Both asides are properly closed, but the extra comma splits “concluded” from “with Ramesses II,” which is needed to tell with whom the peace was made.
      - text: 'treaty), concluded'
        correct: true
    rationale: |-
      The core is “The peace that Hattusili III concluded with Ramesses II held.” A “who” clause interrupts it, opening with a comma, and a parenthetical note about Hattusa sits inside that clause. Both end at “treaty,” so you need a parenthesis and then a comma.
      When one aside is nested in another, close each of them, starting with the inner one.

  - id: bnd-045
    difficulty: medium
    topic: sea cucumber sediment recycling
    passage: |-
      Sea cucumbers swallow sand, digest the organic matter in it, and expel the rest. The nutrients released by this constant ______ them nitrogen, which is often scarce in the clear, sunlit waters around coral reefs—become available to the algae and seagrasses growing nearby.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'feeding, among'
        mistake: |-
          This comma seems to pair with the one after “nitrogen.” But the interruption continues through “reefs” and ends with a dash, so it must begin with one.
      - text: 'feeding—among'
        correct: true
      - text: 'feeding: among'
        mistake: |-
          An example does follow, yet a colon needs a full clause before it. “Released” only describes the nutrients; the main verb, “become,” is still to come.
      - text: 'feeding among'
        mistake: |-
          “Feeding among them” sounds like a phrase, but “among them nitrogen” begins an aside. Without an opening mark, the later dash is left with no partner.
    rationale: |-
      The main statement is “The nutrients released by this constant feeding become available.” Everything from “among them” through “reefs” interrupts it to give an example. That interruption closes with a dash, so a dash has to open it. The commas in between do their own jobs inside it.
      The clue to an opening mark may be many words later in the sentence.

  - id: bnd-046
    difficulty: hard
    topic: missed clinic appointments
    passage: |-
      Clinics keep careful track of missed appointments but seldom of the reasons for them. The objection, first raised by health economist Shirin Daneshvar in response to her colleagues’ use of the ______ such language blames patients for absences caused by unreliable buses has prompted one clinic to start recording those reasons.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'term, “no-show,” that'
        mistake: |-
          The second comma is needed, but the first makes “no-show” removable. No term has been mentioned yet, so readers need that word to know which one is meant.
      - text: 'term “no-show” that'
        mistake: |-
          It’s right not to set off “no-show,” and commas before “that” are usually wrong. Here, however, the aside beginning “first raised” has to be closed.
      - text: 'term “no-show”: that'
        mistake: |-
          A colon seems to introduce the content of the objection. But no complete clause precedes it: the main verb, “has prompted,” doesn’t appear until later.
      - text: 'term “no-show,” that'
        correct: true
    rationale: |-
      “No-show” identifies which term is meant, so no comma goes before it. A comma does follow it, for a different reason: it closes the aside that opened after “the objection.” The core then reads, “The objection that such language blames patients has prompted one clinic…”
      Decide on each comma separately by naming the job it would do.

  - id: bnd-047
    difficulty: easy
    topic: Becher industrial typologies
    passage: |-
      German artists Bernd and Hilla Becher photographed hundreds of water towers and displayed the pictures side by side in grids. The towers all serve the same simple purpose, so visitors who see the grids often wonder why ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'their shapes are so varied.'
        correct: true
      - text: 'are their shapes so varied?'
        mistake: |-
          A visitor might ask it this way aloud. The sentence only reports what visitors wonder, so neither the flipped word order nor the question mark belongs.
      - text: 'their shapes are so varied?'
        mistake: |-
          The word order is right, but “wonder why” doesn’t make the sentence a question. It tells you something about the visitors and should end with a period.
      - text: 'are their shapes so varied.'
        mistake: |-
          The period is correct, but putting “are” ahead of “their shapes” uses the order of a direct question inside a statement.
    rationale: |-
      The sentence isn’t asking you anything. It states that visitors wonder about something. A reported question like this keeps normal word order, with the subject “their shapes” before the verb “are,” and it ends with a period.
      After phrases such as “wonder why” or “asked whether,” write the rest as a statement.

  - id: bnd-048
    difficulty: medium
    topic: Finnish women’s suffrage
    passage: |-
      A reform adopted in 1906 gave the women living in what was then the Russian Empire’s Grand Duchy of ______ that women elsewhere in Europe still lacked. They could now both vote in parliamentary elections and run in them, and nineteen won seats the next year.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'Finland, rights'
        mistake: |-
          After such a long phrase, a pause feels welcome. But the comma makes “rights” look like an optional description when it is the very thing the reform gave.
      - text: 'Finland: rights'
        mistake: |-
          A colon can set up a key point, but only after a complete thought. “A reform gave the women” doesn’t yet say what they were given.
      - text: 'Finland; rights'
        mistake: |-
          Neither side of this semicolon is a sentence. The first lacks the thing given, and the second is just a noun with a “that” clause describing it.
      - text: 'Finland rights'
        correct: true
    rationale: |-
      Shorten the sentence to its frame: “A reform gave the women rights.” The verb “gave” has two objects, the people who received something and the thing they received. The words from “living” to “Finland” only specify which women. No punctuation belongs between the two objects.
      If the short version of a sentence needs no mark, adding essential details doesn’t create a need for one.

  - id: bnd-049
    difficulty: hard
    topic: fingertip wrinkling
    passage: |-
      Fingertips wrinkle in the bath because nerves signal the blood vessels beneath the skin to narrow. Among the earliest evidence that nerves are involved was an observation made in the 1930s of patients with nerve injuries in one ______ long the affected fingers were left to soak, they stayed smooth.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'hand, however'
        mistake: |-
          A comma could attach the “however long” clause if the sentence ended at “soak.” It continues with “they stayed smooth,” a second main clause, so this is a splice.
      - text: 'hand; however,'
        mistake: |-
          This treats “however” as a transition meaning “but.” The observation supports the earlier point, and the comma cuts “however” off from “long,” the word it modifies.
      - text: 'hand: however'
        correct: true
      - text: 'hand, however;'
        mistake: |-
          Attaching “however” to the first clause signals a contrast that isn’t there. It also leaves “long the affected fingers were left to soak” with no way to connect to the rest.
    rationale: |-
      Here “however” isn’t a transition. “However long” means “no matter how long” and opens a dependent clause leading to “they stayed smooth.” That whole statement spells out the observation announced in the first clause, so a colon introduces it, and nothing separates “however” from “long.”
      When “however” comes before an adjective or adverb, test whether “no matter how” fits.

  - id: bnd-050
    difficulty: medium
    topic: home-field advantage
    passage: |-
      Home teams enjoy familiar surroundings, little travel, and loud support. Now that analysts have results from the many soccer matches played in empty stadiums in 2020, when the first two benefits remained but the third ______ can estimate how much of the home-field advantage is due to the crowd.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'vanished; they'
        mistake: |-
          “Analysts have results” sounds complete, but “now that” makes it dependent, just as “because” would. No main clause comes before this semicolon.
      - text: 'vanished, they'
        correct: true
      - text: 'vanished, so they'
        mistake: |-
          The second idea does result from the first, but “now that” has already said so. “So” would need an independent clause in front of it.
      - text: 'vanished they'
        mistake: |-
          The clause beginning “when” opened with a comma and needs another to close it. Without one, the long introduction collides with the main clause.
    rationale: |-
      “Now that” begins a dependent clause, and the “when” clause that follows is dependent too. The sentence doesn’t reach its main clause until “they can estimate.” A comma closes the introductory material and leads into that main clause.
      Some subordinating words are easy to overlook. “Now that,” “once,” and “given that” all keep a clause from standing alone.
