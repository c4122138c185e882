subskill: Boundaries
questions:
  - id: bnd-101
    difficulty: hard
    topic: Agnès Varda’s documentaries
    passage: |-
      Agnès Varda’s documentary *The Gleaners and I* follows people who gather what others discard. Something of a gleaner herself, Varda lavishes on subjects that most directors would consider beneath their notice (heart-shaped potatoes, a clock without hands, the stains on her own ______ sort of attention usually reserved for masterpieces.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'ceiling) the'
        correct: true
      - text: 'ceiling), the'
        mistake: |-
          A comma often follows parentheses, and the last phrase can sound like an afterthought. That phrase is the object of “lavishes,” and a lone comma can’t cut it off.
      - text: 'ceiling): the'
        mistake: |-
          A colon needs a complete statement before it. “Varda lavishes on subjects” is unfinished because we haven’t yet learned what she lavishes on them.
      - text: 'ceiling); the'
        mistake: |-
          Neither side of this semicolon could stand alone. The first lacks an object, and in the second, “reserved” only describes “attention” and isn’t a main verb.
    rationale: |-
      You lavish something on something. Here the order is flipped: “Varda lavishes on [humble subjects] the sort of attention usually reserved for masterpieces.” The words after the blank are the verb’s delayed object, so nothing but the closing parenthesis belongs there.
      Lift out the parentheses and check whether the verb is still waiting for something before you add a mark.
  - id: bnd-102
    difficulty: medium
    topic: pulsar timing
    passage: |-
      Certain rapidly spinning stars, known as millisecond pulsars, sweep radio beams past Earth with a regularity that rivals that of atomic ______ tracking tiny deviations in the pulses’ arrival times over many years, astronomers can search for gravitational waves rippling through the galaxy.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'clocks, by'
        mistake: |-
          The “by tracking” phrase may seem to cushion the two statements, but each has its own subject and verb. With only commas between them, they form a splice.
      - text: 'clocks by'
        mistake: |-
          This reads smoothly at first, as though the pulsars did the tracking. Then “astronomers can search” arrives as a second sentence with no proper boundary before it.
      - text: 'clocks, which by'
        mistake: |-
          “Which” opens a clause about the clocks, but it has no role to play there. “Astronomers can search for gravitational waves” already has its subject and object.
      - text: 'clocks. By'
        correct: true
    rationale: |-
      There are two complete statements: pulsars sweep beams past Earth, and astronomers can search for gravitational waves. The phrase “by tracking tiny deviations” tells how the astronomers search, so it opens the second statement. The period belongs just before it.
      When a phrase sits between two clauses, ask who performs its action and keep it with that subject.
  - id: bnd-103
    difficulty: easy
    topic: children’s fairness judgments
    passage: |-
      To learn how young children think about fairness, developmental ______ asked four-year-olds to divide five stickers between two puppets. Rather than give one puppet more than the other, several of the children hid the extra sticker under the table.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'psychologist Lena Vestergaard'
        correct: true
      - text: 'psychologist, Lena Vestergaard,'
        mistake: |-
          Paired commas mark words that could be removed. Without the name, the sentence would say “developmental psychologist asked,” which doesn’t work.
      - text: 'psychologist, Lena Vestergaard'
        mistake: |-
          The job description works like a title here, as “Dr.” would. A comma shouldn’t come between a title and the name that it introduces.
      - text: 'psychologist Lena Vestergaard,'
        mistake: |-
          You might pause after a long name when speaking, but this comma separates the subject of the sentence from its verb, “asked.”
    rationale: |-
      “Developmental psychologist” acts as a title for Lena Vestergaard, and together they form the subject of “asked.” The name is essential, so it takes no commas before or after it.
      Try deleting a name that follows a job description. If the sentence falls apart without it, leave the commas out.
  - id: bnd-104
    difficulty: hard
    topic: fossil leaf stomata
    passage: |-
      No ice core reaches back to the age of the dinosaurs, but fossils do. Paleobotanists have long deemed the density of a fossil leaf’s ______ pores tend to be sparser when carbon dioxide is plentiful, since a plant can then absorb enough of the gas through fewer openings—a useful clue to the ancient atmosphere.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'stomata; these'
        mistake: |-
          A full clause follows, which makes a semicolon attractive. But the words before it are unfinished: the paleobotanists have deemed the density to be what?
      - text: 'stomata: these'
        mistake: |-
          An explanation does come next, yet a colon must follow a complete statement. This one isn’t complete until “a useful clue” finishes the thought begun by “deemed.”
      - text: 'stomata—these'
        correct: true
      - text: 'stomata, these'
        mistake: |-
          A comma can’t insert one whole sentence into the middle of another, and it doesn’t match the dash that closes the interruption after “openings.”
    rationale: |-
      “Deemed” needs two parts: you deem one thing another. The main sentence is “Paleobotanists have long deemed the density of a fossil leaf’s stomata a useful clue.” Everything from “these pores” to “openings” interrupts it. That interruption ends with a dash, so it must begin with one.
      A dash near the end of a sentence may be the second of a pair.
  - id: bnd-105
    difficulty: easy
    topic: Ayutthaya foreign quarters
    passage: |-
      In the 1600s, Ayutthaya, the capital of Siam, was home to Portuguese, Japanese, and Dutch communities, each with its own settlement along the river. Most of these newcomers had been drawn to the city by the same ______ chance to grow rich through trade.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'thing; the'
        mistake: |-
          A semicolon needs a complete sentence on each side. “The chance to grow rich through trade” is only a phrase, with no main verb.
      - text: 'thing: the'
        correct: true
      - text: 'thing the'
        mistake: |-
          With no punctuation, “the same thing” runs straight into the phrase that explains it, and the reader can’t tell where the main statement ends.
      - text: 'thing. The'
        mistake: |-
          The first part can end with a period, but the remaining words can’t form a sentence. They name a chance without saying anything about it.
    rationale: |-
      The words before the blank form a complete statement and raise a question: what was “the same thing”? The phrase after the blank answers it. A colon is the mark that leads from a complete statement to the detail it promises.
      If you could say “namely” at the break, a colon will usually work there.
  - id: bnd-106
    difficulty: medium
    topic: liking gap after conversations
    passage: |-
      After a first conversation, people often replay their own awkward remarks and assume that the other person noticed every one. The resulting “liking gap,” the difference between how much people think a new acquaintance likes them and how much the acquaintance actually ______ persist for months.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'does can'
        mistake: |-
          It’s true that a single comma can’t split a subject from its verb. Here, though, a definition opened with a comma and needs a second one to close it.
      - text: 'does—can'
        mistake: |-
          A dash could close the definition only if a dash had opened it. The opening mark is the comma tucked inside the quotation marks after “gap.”
      - text: 'does; it can'
        mistake: |-
          “It can persist for months” is a sentence, but the words before the semicolon aren’t. They name and define the gap without giving it a main verb.
      - text: 'does, can'
        correct: true
    rationale: |-
      The core sentence is “The resulting ‘liking gap’ can persist for months.” The long phrase from “the difference” through “actually does” defines the term. It begins after a comma, so another comma must end it before the main verb.
      When an interruption runs long, go back to see which mark opened it, and close it with the same one.
  - id: bnd-107
    difficulty: hard
    topic: magnetic refrigeration
    passage: |-
      Magnetic refrigerators remain rare, though not because the principle behind them is in doubt. The metal gadolinium reliably warms when a magnetic field is applied and cools when the field is ______ this cycle can chill a cabinet of food without the gases on which conventional appliances depend has been demonstrated repeatedly.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'withdrawn, and'
        mistake: |-
          This sounds right until the last four words. “This cycle” takes the verb “can chill,” which leaves “has been demonstrated” with no subject at all.
      - text: 'withdrawn, that'
        mistake: |-
          “That” can make the rest look like a dependent clause. It actually begins the subject of a second full sentence, so a comma alone creates a splice.
      - text: 'withdrawn so that'
        mistake: |-
          “So that this cycle can chill a cabinet” reads as a statement of purpose, but then the final verb, “has been demonstrated,” has nothing to attach to.
      - text: 'withdrawn, and that'
        correct: true
    rationale: |-
      Start from the last verb: what “has been demonstrated”? The answer is “that this cycle can chill a cabinet of food.” That whole clause, including “that,” is the subject of a second independent clause. A comma and “and” join it to the first one, about gadolinium.
      Read to the period with each choice in place, and make sure that every verb has a subject.
  - id: bnd-108
    difficulty: easy
    topic: Norwegian stave churches
    passage: |-
      Fewer than thirty of Norway’s medieval wooden stave churches are still standing. Three of them attract especially large numbers of visitors: Urnes, which is known for its carvings of intertwined ______ which has dragon heads on its roof; and Heddal, which is the largest of all.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'animals, Borgund,'
        mistake: |-
          Commas separate items in a simple list, but this list uses a semicolon before “and Heddal.” The break between the first two churches must match.
      - text: 'animals, Borgund;'
        mistake: |-
          The marks are the right ones in the wrong order. This attaches Borgund to the description of Urnes and cuts it off from its own dragon heads.
      - text: 'animals; Borgund,'
        correct: true
      - text: 'animals; Borgund;'
        mistake: |-
          The first semicolon is needed, but the second turns “which has dragon heads on its roof” into a separate item instead of a description of Borgund.
    rationale: |-
      The sentence lists three churches, each followed by a comma and a “which” description. Because the items contain commas, semicolons separate them. The Urnes item ends at “animals,” so a semicolon goes there, and “Borgund” takes a comma before its description.
      Use the part of a list that is already punctuated as your pattern.
  - id: bnd-109
    difficulty: hard
    topic: Icelandic Althing
    passage: |-
      Iceland’s national assembly, the Althing, met for nearly two centuries before its laws were written down. On no one’s abilities did the early assembly depend more than on the ______ being the only archive the country had, whatever he failed to retain and recite at the summer gatherings risked being lost.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'lawspeaker’s: memory'
        correct: true
      - text: 'lawspeaker’s memory,'
        mistake: |-
          “The lawspeaker’s memory” sounds like a unit, and the “being” phrase seems to describe it. But “whatever he failed to retain…risked being lost” is a second main clause, spliced on with commas.
      - text: 'lawspeaker’s, memory'
        mistake: |-
          The break is in the right spot but too weak. Both the inverted opening and the statement beginning “whatever” are independent, and the phrase between them doesn’t join them.
      - text: 'lawspeaker’s memory'
        mistake: |-
          A possessive usually leads straight into a noun, so this reads smoothly as far as “had.” There, a lone comma would have to connect two independent clauses.
    rationale: |-
      The first clause is inverted and ends at “lawspeaker’s,” short for “lawspeaker’s abilities.” The second has the subject “whatever he failed to retain and recite” and the verb “risked.” “Memory being the only archive” introduces that clause and means “because memory was the only archive.” A colon links the first statement to its explanation.
      A possessive can end a clause when its noun has already appeared.
  - id: bnd-110
    difficulty: medium
    topic: redwood fog uptake
    passage: |-
      Little rain falls on California’s coast redwoods during the summer, when fog becomes a vital source of ______ that collect on the trees’ foliage either drip to the roots or pass directly into the leaves, sparing the moisture a long climb up the trunk.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'water; droplets'
        correct: true
      - text: 'water droplets'
        mistake: |-
          “Water droplets” is a familiar phrase, but joining the words takes away the subject of “drip” and “pass” and fuses two sentences into one.
      - text: 'water, droplets'
        mistake: |-
          “Droplets that collect on the trees’ foliage” may seem just to rename the water. It goes on to take verbs of its own, making this a comma splice.
      - text: 'water droplets;'
        mistake: |-
          The semicolon comes one word too late. What follows it, starting with “that collect,” has lost its subject and can’t stand as a sentence.
    rationale: |-
      Ask what is said to “drip to the roots or pass directly into the leaves.” The droplets do, so “droplets” is the subject of a second independent clause. The first clause ends at “source of water,” and a semicolon separates the two.
      Words that often go together can still belong to different clauses, so locate each subject first.
  - id: bnd-111
    difficulty: hard
    topic: Uranus axial tilt
    passage: |-
      Uranus spins on its side, an orientation often blamed on an ancient collision. Why, if a single blow toppled the planet too abruptly for any moons then circling it to adjust their paths, ______ explaining, and one proposal is that today’s moons formed later, from the collision’s debris.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'are the orbits its major moons follow tilted to match needs'
        mistake: |-
          “Why, if…” sounds like the start of a direct question. But the whole “why” clause is the subject of “needs,” and an embedded question keeps its subject ahead of “are.”
      - text: 'the orbits its major moons follow are tilted to match, needs'
        mistake: |-
          The word order is right, and a pause between “match” and “needs” feels helpful. But the earlier commas are a closed pair, so this one splits a subject from its verb.
      - text: 'the orbits its major moons follow are tilted to match, which needs'
        mistake: |-
          This would work if the sentence began with “if.” The opening “why” makes everything through “match” a subject, and “which” takes away the verb that the subject requires.
      - text: 'the orbits its major moons follow are tilted to match needs'
        correct: true
    rationale: |-
      Lift out the “if” clause, which has its own pair of commas. What remains is a statement: “Why the orbits…are tilted to match needs explaining.” The “why” clause is its subject, so that clause keeps statement order and runs straight into the verb “needs.”
      A sentence that opens with “why” isn’t always a question. Try replacing the whole “why” clause with “this.”
  - id: bnd-112
    difficulty: easy
    topic: commedia dell’arte
    passage: |-
      Actors in the Italian theater tradition known as commedia dell’arte improvised much of their dialogue while playing familiar roles. Audiences could instantly recognize the greedy merchant, the boastful ______ the clever servant by their masks and costumes.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'captain; and'
        mistake: |-
          The first two characters are separated by a comma, so a semicolon doesn’t match. These short items have no inner commas that would call for one.
      - text: 'captain, and,'
        mistake: |-
          The comma before “and” is fine, but the one after it separates “and” from the last character, which it is supposed to bring into the list.
      - text: 'captain: and'
        mistake: |-
          A colon can introduce a list after a complete statement. It can’t appear partway through the list, between the second item and the third.
      - text: 'captain, and'
        correct: true
    rationale: |-
      The sentence lists three characters: the greedy merchant, the boastful captain, and the clever servant. A comma follows the first, so a comma and “and” correctly lead from the second to the third.
      In a simple series, use the same mark between all the items, and put no mark after “and.”
  - id: bnd-113
    difficulty: medium
    topic: wisdom of crowds
    passage: |-
      A crowd can be surprisingly good at estimating the number of beans in a jar. Provided that each person makes a guess without hearing the others and that the group’s errors fall about equally on the high and low ______ average of the guesses will land close to the true count.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'sides, the'
        correct: true
      - text: 'sides; the'
        mistake: |-
          The first part has two subjects and two verbs, so it may feel complete. “Provided that” makes all of it a condition, which can’t stand before a semicolon.
      - text: 'sides, and the'
        mistake: |-
          “And” would add a third item to the conditions or join two main clauses. Either way, the sentence would never say what happens when the conditions are met.
      - text: 'sides. The'
        mistake: |-
          The second sentence would be fine, but the first would be a fragment, just as it would be if it began with “if” and stopped here.
    rationale: |-
      “Provided that” means “if.” It introduces two conditions, independent guesses and balanced errors, and neither is a main clause. The main clause is “the average of the guesses will land close to the true count.” A comma joins an opening dependent clause to it.
      Swap in “if” for phrases like “provided that” to hear whether a clause is finished.
  - id: bnd-114
    difficulty: hard
    topic: brinicles explained
    passage: |-
      Hollow tubes of ice called brinicles sometimes hang beneath the frozen surface of polar seas. Denser and colder than the ocean below, the brine that sea ice, unable to accommodate salt in its crystals, expels as it ______ and freezes the water along its path, building a tube around itself.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'thickens, sinks,'
        mistake: |-
          “Thickens, sinks, and freezes” looks like a tidy series. It would make all three verbs describe the sea ice, leaving the subject, “the brine,” without a main verb.
      - text: 'thickens, sinks'
        mistake: |-
          Two verbs in a row seem to want a comma between them. But “thickens” ends the subject and “sinks” is its verb, and no open interruption needs closing here.
      - text: 'thickens sinks'
        correct: true
      - text: 'thickens; it sinks'
        mistake: |-
          The second half becomes a sentence, but the first doesn’t. “Expels” and “thickens” both belong to the clause describing the brine, so no main verb precedes the semicolon.
    rationale: |-
      Give each verb its subject. The sea ice “expels” brine as it “thickens.” The brine “sinks and freezes the water.” So the full subject is “the brine that sea ice…expels as it thickens,” and its verb comes immediately afterward. No punctuation belongs between them.
      Neighboring verbs form a list only if they share a subject.
  - id: bnd-115
    difficulty: medium
    topic: sister city ties
    passage: |-
      Amara Diallo, a historian of local government, has published a dozen essays on the partnerships between sister cities. In them she argues that such ties often grow from personal friendships. Her ______ a forty-year exchange of students and musicians to two mayors who once shared a train compartment.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'essay “Twinned by Chance” traces'
        correct: true
      - text: 'essay, “Twinned by Chance,” traces'
        mistake: |-
          These commas would be right if Diallo had written just one essay. She has written a dozen, so the title is needed to show which one is meant.
      - text: 'essay “Twinned by Chance,” traces'
        mistake: |-
          Titles in quotation marks don’t automatically end with a comma. This one stands alone between the subject of the sentence and the verb “traces.”
      - text: 'essay, “Twinned by Chance” traces'
        mistake: |-
          A comma often introduces quoted speech, but this is a title. It identifies the essay and should stay attached to that noun.
    rationale: |-
      The first sentence says that Diallo has published a dozen essays, so “her essay” alone wouldn’t tell you which one traces the exchange. The title supplies that essential information and therefore takes no commas.
      Set off a title with commas only when the words before it already narrow the possibilities to one.
  - id: bnd-116
    difficulty: easy
    topic: Tiwanaku raised fields
    passage: |-
      Nighttime frosts can easily destroy crops on the high plains around Lake Titicaca. The farmers of ancient ______ found a way to protect their potatoes. They planted on raised fields surrounded by canals, whose water absorbed heat by day and released it after dark.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'Tiwanaku; however,'
        mistake: |-
          This pattern is correct between two complete sentences. “The farmers of ancient Tiwanaku” is only a subject, still waiting for its verb, “found.”
      - text: 'Tiwanaku, however'
        mistake: |-
          The comma opens an interruption that never closes. When “however” falls in the middle of a clause, it needs a comma after it as well.
      - text: 'Tiwanaku, however;'
        mistake: |-
          The semicolon splits one sentence into two fragments, with the farmers on one side and what they did on the other.
      - text: 'Tiwanaku, however,'
        correct: true
    rationale: |-
      Without “however,” the sentence reads, “The farmers of ancient Tiwanaku found a way to protect their potatoes.” That is a single clause. “However” interrupts it between the subject and the verb, so the word needs a comma on each side.
      Use a semicolon near “however” only when there are two complete clauses to separate.
  - id: bnd-117
    difficulty: hard
    topic: Iapetus two-tone surface
    passage: |-
      Saturn’s moon Iapetus is nearly black on one side and bright on the other. Dust settles on its leading hemisphere (the half that, because the moon turns once per orbit, always faces ______ by the sunlight that this dark coating absorbs, the underlying ice turns to vapor and refreezes on colder, brighter terrain.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'forward), warmed'
        mistake: |-
          “Warmed by the sunlight” seems to describe the hemisphere, so a comma sounds natural. But another full clause, about the ice, follows, and commas alone would splice the two.
      - text: 'forward); warmed'
        correct: true
      - text: 'forward) warmed'
        mistake: |-
          A closing parenthesis ends an aside but can’t separate sentences. The statement about dust would run into the statement about ice with only a later comma between them.
      - text: 'forward) and is warmed'
        mistake: |-
          This gives “dust” a sensible second verb, so it reads well up to “absorbs.” There, a mere comma would join it to the independent clause about the ice.
    rationale: |-
      Skip the parentheses and find two independent clauses: “Dust settles on its leading hemisphere” and “the underlying ice turns to vapor.” The only other break between them is the comma after “absorbs,” which can’t separate sentences. So the semicolon must come at the blank, and “warmed by the sunlight” introduces the ice.
      Parentheses never replace the punctuation that the surrounding sentence needs.
  - id: bnd-118
    difficulty: easy
    topic: museum wall labels
    passage: |-
      Museum visitors may spend only a few seconds reading a wall label. For that reason, curator Tomás Espinoza limits each of his labels to three parts: a heading, printed in large type; a date, rounded to the nearest ______ a short story, told in plain language.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'decade, and'
        mistake: |-
          A comma before “and” is normal in a simple series. In this one, commas work inside the items and a semicolon already divides the first two.
      - text: 'decade; and'
        correct: true
      - text: 'decade and;'
        mistake: |-
          The semicolon is on the wrong side of “and.” The word introduces the last part of the label, so it belongs after the dividing mark.
      - text: 'decade: and'
        mistake: |-
          The colon after “three parts” has already introduced the list. A second colon can’t be used to divide one of its items from the next.
    rationale: |-
      The three parts are a heading, a date, and a short story. Each comes with a comma and a description, so the list uses semicolons to keep the parts distinct. One appears after “type,” and a matching one is needed after “decade.”
      Once a list starts using semicolons, keep them through the final “and.”
  - id: bnd-119
    difficulty: medium
    topic: Hohokam canals
    passage: |-
      Using tools of stone and wood, the Hohokam dug hundreds of miles of irrigation canals in what is now Arizona. The chores required to keep the water flowing from one year to the next ______ and rebuilding the brush dams that floods swept away.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'included: dredging silt, patching banks,'
        mistake: |-
          A list is coming, but a colon must follow a complete statement. “The chores included” is unfinished, because the list itself is the verb’s object.
      - text: 'included dredging silt, patching banks,'
        correct: true
      - text: 'included, dredging silt, patching banks,'
        mistake: |-
          Commas belong between the chores. The extra one before “dredging” comes between the verb and the first item, where there is nothing to separate.
      - text: 'included dredging silt, patching banks;'
        mistake: |-
          The last chore is longer than the others, which may suggest a stronger mark. A list can’t switch from a comma to a semicolon partway through.
    rationale: |-
      Three chores complete the verb “included”: dredging silt, patching banks, and rebuilding dams. The verb leads directly into them with no mark, and commas separate the items, since none has commas of its own.
      Before putting a colon in front of a list, see whether the sentence could end at that spot.
  - id: bnd-120
    difficulty: hard
    topic: fiddler crab claws
    passage: |-
      In some fiddler crab species, a male that loses his oversized claw grows a replacement that is equally long but much weaker. Rivals seem to judge a claw chiefly by its length; ______ the new weapon might prove in a fight, merely brandishing it is often enough to settle a dispute.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'however, ineffective'
        mistake: |-
          After a semicolon, “however” usually takes a comma. Here it means “no matter how” and modifies “ineffective,” so a comma breaks the clause that it introduces.
      - text: 'however ineffective'
        correct: true
      - text: 'however ineffective,'
        mistake: |-
          This sounds like a finished opening phrase, but it leaves “the new weapon might prove in a fight” incomplete. “Ineffective” is what the weapon might prove.
      - text: 'however, ineffective,'
        mistake: |-
          Paired commas mark “ineffective” as removable. Take it out, and “the new weapon might prove in a fight” makes no sense and is spliced to the next clause.
    rationale: |-
      Here “however” doesn’t mean “but.” It means “no matter how”: no matter how ineffective the new weapon might prove in a fight, brandishing it often settles a dispute. Everything from “however” to “fight” is one dependent clause, with no punctuation inside it.
      When “however” comes just before an adjective, test “no matter how” before you add a comma.
  - id: bnd-121
    difficulty: easy
    topic: geographic food labels
    passage: |-
      European law ties the names of certain foods to particular places. Cheese sold as Roquefort must be aged in the caves of one village in southern ______ a nearly identical cheese aged anywhere else has to be given a different name.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'France, therefore,'
        mistake: |-
          Commas can surround “therefore” inside a single clause. Here it stands between two complete sentences, and commas are too weak to hold them apart.
      - text: 'France therefore'
        mistake: |-
          “Therefore” shows how the ideas relate, but it doesn’t join clauses as “and” does. With no punctuation, the two statements form a run-on.
      - text: 'France; therefore,'
        correct: true
      - text: 'France therefore,'
        mistake: |-
          The comma after “therefore” is right, but nothing marks the end of the first complete statement, so the two sentences still run together.
    rationale: |-
      Two complete statements meet at the blank: Roquefort must be aged in one village, and cheese aged elsewhere needs another name. The second is the consequence of the first, so “therefore” begins it. A semicolon ends the first clause, and a comma follows “therefore.”
      Words like “therefore” can’t connect two sentences with commas alone.
  - id: bnd-122
    difficulty: hard
    topic: Mughal miniature workshops
    passage: |-
      The illustrated histories made for the Mughal emperor Akbar frustrate anyone in search of solitary genius. Seldom can one of their crowded scenes be credited to a single ______ master who laid out the design, as notes that clerks left in the margins attest, routinely entrusted the coloring to a junior colleague.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'painter, the'
        mistake: |-
          “The master who laid out the design” seems simply to rename the painter. It later takes its own verb, “entrusted,” so the comma splices two independent clauses.
      - text: 'painter for the'
        mistake: |-
          Without a comma, “for” reads as a preposition, as in a painter working for the master. That leaves the verb “entrusted” without a subject.
      - text: 'painter, for the'
        correct: true
      - text: 'painter, namely the'
        mistake: |-
          “Namely” makes “the master” a mere label for the single painter. The sentence then continues to “routinely entrusted,” a verb that no longer has a clause to belong to.
    rationale: |-
      “Seldom can one…be credited to a single painter” is independent, despite its inverted order. So is “the master…routinely entrusted the coloring to a junior colleague,” once you skip the aside about clerks. “For,” meaning “because,” is a conjunction like “and” or “but,” and with a comma it joins the two.
      A noun that seems to rename something may be the subject of a distant verb.
  - id: bnd-123
    difficulty: medium
    topic: zeolite sieves
    passage: |-
      Zeolites are minerals riddled with pores so uniform that they can sort molecules by size, admitting some and blocking others. Before choosing a zeolite to purify a gas, an engineer must answer the question of how ______ An opening even slightly too large will let the wrong molecules through.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'wide should its pores be?'
        mistake: |-
          The word “question” invites this form, but nothing is asked directly. After “the question of,” the words must follow statement order, with the subject before “should.”
      - text: 'wide its pores should be?'
        mistake: |-
          The order of the words is right, but the end mark isn’t. The sentence tells what an engineer must do and doesn’t ask the reader anything.
      - text: 'wide its pores should be.'
        correct: true
      - text: 'wide should its pores be.'
        mistake: |-
          The period suits a statement, yet “should its pores be” flips the subject and verb in the way that only a direct question does.
    rationale: |-
      The main clause, “an engineer must answer the question,” is a statement. The words after “of” report what the question is about without asking it. An indirect question like this keeps the subject ahead of the verb (“its pores should be”) and ends with a period.
      Let the main clause decide the end mark, even when the sentence mentions a question.
  - id: bnd-124
    difficulty: hard
    topic: citizen science volunteers
    passage: |-
      Online science projects often ask the public to identify animals in photographs. That the volunteers, most of whom label only a few images before drifting away (a devoted minority, some of them retirees, label ______ collectively rival experts is largely a consequence of showing each image to many people.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'thousands) can'
        mistake: |-
          The parenthesis closes the inner aside, which can feel like enough. But the outer one, which began with a comma at “most of whom,” is still open.
      - text: 'thousands), can'
        correct: true
      - text: 'thousands, can'
        mistake: |-
          This comma ends the description of most volunteers, but the parenthesis opened before “a devoted minority” never gets its partner. Both asides need closing.
      - text: 'thousands); they can'
        mistake: |-
          “They can collectively rival experts” sounds like a fresh clause. It strands “that the volunteers” without a verb and leaves the later “is” without a subject.
    rationale: |-
      The frame is “That the volunteers can collectively rival experts is largely a consequence of showing each image to many people.” A “most of whom” clause interrupts it, starting with a comma, and a parenthetical remark sits inside that clause. Both end at the blank, so close the parenthesis and then add the comma.
      With one aside inside another, close the inner one first.
  - id: bnd-125
    difficulty: easy
    topic: Lalibela rock churches
    passage: |-
      The medieval churches of Lalibela, Ethiopia, were not assembled from blocks but cut from solid rock. Because workers carved the Church of Saint George downward into the ______ cross-shaped roof lies roughly level with the land around it.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'ground. Its'
        mistake: |-
          The period leaves the “because” clause standing alone. It gives a reason without saying what the reason explains, so it is a fragment.
      - text: 'ground; its'
        mistake: |-
          A semicolon would work if the sentence began with “workers.” The word “because” makes the opening clause dependent, so it can’t stand before one.
      - text: 'ground, its'
        correct: true
      - text: 'ground, so its'
        mistake: |-
          “Because” already signals cause and effect. Adding “so” repeats that link and leaves the sentence without a main clause for the opening to lean on.
    rationale: |-
      “Because workers carved the Church of Saint George downward into the ground” can’t stand alone. It leads into the main clause, which tells where the roof lies. A comma is the mark that connects them.
      When a sentence opens with “because,” “when,” or “if,” expect a comma at the point where the main clause begins.
