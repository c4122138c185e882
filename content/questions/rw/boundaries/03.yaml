subskill: Boundaries
questions:
  - id: bnd-051
    difficulty: easy
    topic: Papunya Tula painters
    passage: |-
      In the early 1970s, Aboriginal artists in the Australian desert settlement of Papunya began painting traditional designs on boards and canvas. Their work attracted few buyers at ______ paintings from their cooperative, Papunya Tula, now hang in museums around the world.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'first,'
        mistake: |-
          You do pause here, but each side could be its own sentence. Joining them with nothing more than a comma creates a comma splice.
      - text: 'first, but'
        correct: true
      - text: 'first but,'
        mistake: |-
          The joining word is right, and the comma is on the wrong side of it. The break belongs after the first clause, before “but.”
      - text: 'first'
        mistake: |-
          “At first paintings” may read smoothly for a moment, but it runs two complete statements together with nothing to show where one ends.
    rationale: |-
      There are two complete statements here: the work “attracted few buyers,” and the paintings “now hang in museums.” Each has its own subject and verb. A comma followed by “but” joins them and signals the change in the artists’ fortunes.
      When both halves could stand alone, a comma needs a partner such as “and,” “but” or “so.”

  - id: bnd-052
    difficulty: hard
    topic: marine chronometer
    passage: |-
      Finding longitude by clock demanded extraordinary accuracy at sea. The timekeeper John Harrison completed in 1759, its mechanism housed in a silver case that, unlike the bulky frames of his earlier machines, a navigator could easily pick up and ______ that demand on a voyage to Jamaica.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'carry, met'
        correct: true
      - text: 'carry, meeting'
        mistake: |-
          This flows if you take “completed” as the main verb. But “John Harrison completed” only identifies which timekeeper is meant, so “meeting” leaves a fragment.
      - text: 'carry met'
        mistake: |-
          A subject normally joins its verb without a comma. Here, though, the description that opened with a comma after “1759” has to be closed first.
      - text: 'carry; it met'
        mistake: |-
          The words before the semicolon contain several verbs, but all of them sit inside descriptions. “The timekeeper” has no verb of its own yet.
    rationale: |-
      The subject is “the timekeeper [that] John Harrison completed in 1759,” and it still needs a verb. Everything from “its mechanism” through “carry” is an added description, with a smaller interruption tucked inside it. A comma closes the description, and “met” completes the main clause.
      Cross out interruptions from the inside out until only the subject and its verb remain.

  - id: bnd-053
    difficulty: easy
    topic: otolith growth rings
    passage: |-
      A fish carries a record of its age inside its head. Its otoliths—small, stony structures in the inner ______ new layers throughout the animal’s life, forming yearly bands that a biologist can count under a microscope like the rings of a tree.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'ear—add'
        correct: true
      - text: 'ear, add'
        mistake: |-
          Commas can surround a definition, but this one began with a dash. The mark that ends it has to be the same kind.
      - text: 'ear add'
        mistake: |-
          With no mark here, the definition never ends, and the verb “add” gets swallowed up in it instead of connecting to “otoliths.”
      - text: 'ear; add'
        mistake: |-
          A semicolon separates complete sentences. It can’t close an interruption that a dash opened, and it would cut the subject off from its verb.
    rationale: |-
      The main sentence is “Its otoliths add new layers.” The words “small, stony structures in the inner ear” interrupt it to explain what otoliths are. That interruption opens with a dash, so it must close with one.
      If you spot a single dash earlier in the sentence, check whether the blank is where its partner belongs.

  - id: bnd-054
    difficulty: medium
    topic: draft pick valuation
    passage: |-
      Professional teams often trade several late draft picks for one early pick, confident of landing a star. What analyst June Hollis found when she compared salaries with performance in one league should give those teams ______ for every dollar they were paid, players chosen later contributed more.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'pause,'
        mistake: |-
          The phrase after the blank looks like a small addition, but it introduces a whole new clause, “players chosen later contributed more.” A comma can’t join the two.
      - text: 'pause'
        mistake: |-
          “Pause for every dollar” seems to run on naturally. That reading leaves “players chosen later contributed more” attached to a complete sentence by only a comma.
      - text: 'pause, however,'
        mistake: |-
          The finding does contrast with the teams’ confidence, but “however” isn’t a conjunction. With commas on both sides, it leaves two main clauses spliced together.
      - text: 'pause:'
        correct: true
    rationale: |-
      “What analyst June Hollis found . . . should give those teams pause” is a complete clause, and it makes you wonder what she found. The rest, beginning with “for every dollar,” is another complete clause that supplies the answer. A colon links the two.
      Use a colon when a full statement sets up an explanation and the next words deliver it.

  - id: bnd-055
    difficulty: hard
    topic: perennial grain roots
    passage: |-
      Perennial grains owe their appeal to roots that, because they live for years, hold soil in place even in ______ nitrogen, a nutrient that rain would otherwise wash into streams; and, in dry summers, reach water lying too deep for most annual crops.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'winter, when many fields lie bare, capture'
        mistake: |-
          A pair of commas around the “when” clause looks complete. But the first list item also ends here, and this list separates its items with semicolons.
      - text: 'winter, when many fields lie bare; capture'
        correct: true
      - text: 'winter; when many fields lie bare, they capture'
        mistake: |-
          This reads well until the final item. Starting a new clause with “they” breaks the series of verbs and strands “reach” after a semicolon without a subject.
      - text: 'winter, when many fields lie bare, capturing'
        mistake: |-
          “Capturing” sounds smooth, but it folds the second item into the first. The later semicolon would then wrongly split just two verbs that share a subject.
    rationale: |-
      The semicolon before “and, in dry summers” reveals a list whose items contain commas. The roots do three things: “hold” soil, “capture” nitrogen and “reach” water. “When many fields lie bare” describes winter, so it joins the first item with a comma, and a semicolon ends that item.
      Read to the period before choosing. The last divider in a list shows what the earlier ones must be.

  - id: bnd-056
    difficulty: easy
    topic: Titan methane lakes
    passage: |-
      Saturn’s largest moon, Titan, has lakes filled with liquid methane and ethane. Radar images show that most of them lie near the north pole, with only a few in the south. Planetary scientists are still working to explain why ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'are the lakes so unevenly distributed?'
        mistake: |-
          This would suit a question that began with “why.” The sentence begins with “planetary scientists are still working” and tells you something instead.
      - text: 'the lakes are so unevenly distributed.'
        correct: true
      - text: 'the lakes are so unevenly distributed?'
        mistake: |-
          The word order is right, but the sentence isn’t asking the reader anything. A statement about a puzzle still ends with a period.
      - text: 'are the lakes so unevenly distributed.'
        mistake: |-
          The period fits, but putting “are” ahead of “the lakes” is question order. Inside a statement, the subject has to come first.
    rationale: |-
      The sentence reports what scientists are trying to explain, so it is a statement even though it contains “why.” It needs ordinary word order, “the lakes are,” and a period at the end.
      Look at how the whole sentence starts. That, and not a question word in the middle, tells you whether it asks or states.

  - id: bnd-057
    difficulty: hard
    topic: Jenne-jeno urbanism
    passage: |-
      Excavations at Jenne-jeno, an ancient city in Mali, have uncovered workshops and houses but no palace. What this absence suggests to archaeologists who, having surveyed the surrounding mounds, know how large and economically complex the settlement ______ that a city can flourish without a king.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'was, is'
        mistake: |-
          Two verbs side by side seem to need separating. But the earlier commas already form a pair, so this one would stand alone between subject and verb.
      - text: 'was is'
        correct: true
      - text: 'was:'
        mistake: |-
          A colon seems to announce what the absence suggests. The opening “what,” however, makes everything before it a subject, and the sentence never gets its main verb.
      - text: 'was is:'
        mistake: |-
          This supplies the main verb but then cuts it off from the words that complete it. A colon has to follow a statement that could stand alone.
    rationale: |-
      Everything from “what” through “was” is one long subject. Its verb is “is,” and the “that” clause finishes the thought: what this suggests is that a city can flourish without a king. The commas around “having surveyed the surrounding mounds” are a closed pair, so no more punctuation is needed.
      “Was is” sounds odd, but each verb belongs to a different clause. Trust the structure over your ear.

  - id: bnd-058
    difficulty: medium
    topic: bunraku puppeteers
    passage: |-
      In Japanese bunraku theater, three people operate each major puppet. The lead puppeteer, who controls the head and right hand, often performs with his face ______ the two assistants, one working the left hand and the other the feet, typically wear black hoods.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'uncovered,'
        mistake: |-
          Among so many commas, one more seems harmless. But “the two assistants” is the subject of a second main clause, whose verb is “wear.”
      - text: 'uncovered, however,'
        mistake: |-
          “However” expresses the contrast but has no power to join clauses. It would need a semicolon or period on one side of it.
      - text: 'uncovered, but'
        correct: true
      - text: 'uncovered but,'
        mistake: |-
          A comma after “but” would make sense only if an interruption began there. “The two assistants” is the clause’s subject and can’t be set off.
    rationale: |-
      Remove the two descriptions between commas, and you have “The lead puppeteer often performs with his face uncovered” and “the two assistants typically wear black hoods.” Both are independent clauses, so they need a comma and the conjunction “but.”
      In a sentence crowded with commas, find each subject and its verb before deciding how strong a break you need.

  - id: bnd-059
    difficulty: hard
    topic: left-digit price bias
    passage: |-
      Shoppers tend to treat $3.99 as much less than $4.00. One proposed remedy for this bias, a rule that local retailers have resisted ever since they first heard behavioral economist and longtime consumer ______ that shelf prices be rounded to the nearest ten cents.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'advocate, Nadia Halim, describe it, requires'
        mistake: |-
          The long job description makes the name feel like an extra. But it works as a title, like “Professor,” and a title attaches to a name without commas.
      - text: 'advocate Nadia Halim describe it, requires'
        correct: true
      - text: 'advocate Nadia Halim describe it requires'
        mistake: |-
          The name is handled correctly, but the aside beginning “a rule that” opened with a comma. It must be closed before the main verb, “requires.”
      - text: 'advocate, Nadia Halim, describe it requires'
        mistake: |-
          These commas look like a tidy pair, but they enclose a name that the sentence needs and leave the real aside, about the rule, unclosed.
    rationale: |-
      Make two decisions. First, “behavioral economist and longtime consumer advocate” is a title leading into a name, so the name takes no commas. Second, the main clause is “One proposed remedy for this bias requires that shelf prices be rounded.” The aside from “a rule” through “describe it” needs a closing comma.
      When choices differ in more than one spot, settle each spot separately.

  - id: bnd-060
    difficulty: easy
    topic: Taíno canoes
    passage: |-
      The Taíno people of the Caribbean made each of their canoes by hollowing out a single tree trunk with fire and stone tools. Small canoes were used for fishing close to ______ largest ones carried dozens of passengers on trading voyages between islands.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'shore, the'
        mistake: |-
          The two ideas are closely related, but both are full sentences. A comma by itself is too weak to hold them together.
      - text: 'shore the'
        mistake: |-
          Without a mark, the statement about small canoes runs straight into the statement about large ones. The result is a run-on sentence.
      - text: 'shore and, the'
        mistake: |-
          “And” could join these statements with a comma in front of it. Placed after “and,” the comma cuts the conjunction off from its clause.
      - text: 'shore. The'
        correct: true
    rationale: |-
      “Small canoes were used for fishing close to shore” is a complete sentence. So is “The largest ones carried dozens of passengers on trading voyages between islands.” A period correctly separates them.
      Try reading each side of the blank by itself. If both work alone, you need a period, a semicolon, or a comma followed by a conjunction.

  - id: bnd-061
    difficulty: medium
    topic: Ediacaran fossils
    passage: |-
      Organisms without shells or bones usually decay too quickly to leave any trace in the fossil record. The soft-bodied life-forms of the Ediacaran period are a remarkable ______ impressions of their fronds and disks have survived in sandstone for some 550 million years.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'exception; however,'
        mistake: |-
          This familiar pattern puts “however” in the last clause, as if the surviving impressions contradicted the exception. They are what makes it an exception.
      - text: 'exception, however,'
        mistake: |-
          Commas can surround “however” inside a single clause. Here a new clause begins with “impressions,” so the second comma creates a splice.
      - text: 'exception however'
        mistake: |-
          Leaving out all punctuation fuses two complete statements, and it gives the reader no way to tell which one “however” belongs to.
      - text: 'exception, however;'
        correct: true
    rationale: |-
      Two independent clauses meet here, so you need a semicolon. To place it, find the contrast. Soft organisms usually vanish; the Ediacaran ones are an exception, however. The clause about impressions simply explains that exception, so “however” stays before the semicolon.
      A word like “however” belongs to whichever clause makes the turn, even if that puts it at the clause’s end.

  - id: bnd-062
    difficulty: hard
    topic: relative age in sports
    passage: |-
      In youth leagues organized by birth year, children born in January can be nearly a year older than their teammates. A coach who reserves the best training for the strongest ______ much of their apparent talent may be mere physical maturity, turns a temporary advantage into a lasting one.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'players, however'
        correct: true
      - text: 'players; however,'
        mistake: |-
          “However, much of their talent may be maturity” sounds like a clause. But the words before the semicolon are only a subject, and “turns” is left stranded.
      - text: 'players, however;'
        mistake: |-
          “However” sometimes does end a clause, but no clause has been completed here. “Reserves” belongs to “who,” and “a coach” is still waiting for its verb.
      - text: 'players, however,'
        mistake: |-
          Enclosing “however” makes it mean “nevertheless.” The words about talent then become a separate statement dropped between “a coach” and “turns” with nothing connecting it.
    rationale: |-
      The main clause is “A coach . . . turns a temporary advantage into a lasting one.” In the interruption, “however much” is a unit meaning “no matter how much.” One comma opens that interruption before “however,” and the comma after “maturity” closes it.
      “However” isn’t always a transition. Directly before a word like “much” or “small,” it can begin a dependent clause and take no comma after it.

  - id: bnd-063
    difficulty: medium
    topic: violin varnish
    passage: |-
      Antonio Stradivari’s violins are prized for their glowing finish. Although the varnish was long rumored to contain some secret ingredient (fossil amber, according to one popular ______ chemical analyses of several instruments have found mostly oils, resins, and pigments that were common in his day.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'theory,'
        mistake: |-
          The comma seems to pair with the one after “amber,” but the aside began with a parenthesis, and this leaves it open.
      - text: 'theory,)'
        mistake: |-
          Both marks are needed, in the opposite order. The comma belongs to the surrounding sentence, so it has to sit outside the parentheses.
      - text: 'theory),'
        correct: true
      - text: 'theory);'
        mistake: |-
          This closes the aside, but a semicolon needs a complete sentence before it. “Although” makes the whole opening a dependent clause.
    rationale: |-
      Two things end at the blank. The aside about amber ends, which calls for a closing parenthesis. The introductory clause beginning with “although” ends too, which calls for a comma before the main clause about chemical analyses.
      Imagine deleting the parentheses and everything in them. Whatever mark the sentence still needs goes right after the closing parenthesis.

  - id: bnd-064
    difficulty: easy
    topic: floating wind turbines
    passage: |-
      Where the sea is too deep for towers fixed to the bottom, engineers can install wind turbines that float. Each of these turbines depends on a buoyant platform, a set of anchored mooring ______ a flexible cable that carries electricity toward the shore.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'lines; and'
        mistake: |-
          Some lists use semicolons, but this one has already used a comma after “platform.” The dividers in a list need to match.
      - text: 'lines and,'
        mistake: |-
          The comma has landed one word too late. Nothing should come between “and” and the final item that it introduces.
      - text: 'lines, and'
        correct: true
      - text: 'lines: and'
        mistake: |-
          A colon can introduce a list, but this list is already underway. A colon can’t serve as a divider between two items.
    rationale: |-
      The sentence lists three things that a floating turbine depends on: a platform, a set of mooring lines and a cable. A comma separates the first item from the second, so a comma and “and” lead into the third.
      When a blank falls inside a list, see how the other items are divided and keep to that pattern.

  - id: bnd-065
    difficulty: hard
    topic: Saturn’s polar hexagon
    passage: |-
      A current can turn corners with no walls to guide it. By spinning the center of a tank of water at a different speed from its rim, physicists have produced patterns that closely resemble, and may owe their straight sides to the same instability that some planetary scientists, after decades of study, hold ______ six-sided jet stream circling Saturn’s north pole.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'responsible for the'
        mistake: |-
          “Responsible for the jet stream” sounds seamless. But the comma after “resemble” opened an interruption, and unless it closes, “resemble” never reaches its object: the patterns resemble what?
      - text: 'responsible, for the'
        mistake: |-
          A closing comma is needed, but this one comes a word early. Lift out the interruption and you are left with “patterns that closely resemble for the six-sided jet stream.”
      - text: 'responsible for: the'
        mistake: |-
          A colon seems to unveil the jet stream, but it must follow a complete statement. Both “resemble” and “responsible for” are still waiting for their object.
      - text: 'responsible for, the'
        correct: true
    rationale: |-
      Ask what the patterns “closely resemble.” The answer comes only at the end: “the six-sided jet stream.” Everything from “and may owe” through “responsible for” interrupts that verb and its object, and “for” shares the same object. The interruption opens with a comma, so a comma must close it.
      The pattern is the same as in “similar to, but smaller than, the original.” A comma after a preposition can be right.

  - id: bnd-066
    difficulty: easy
    topic: Kinngait printmaking
    passage: |-
      Inuit artists in Kinngait, a community in the Canadian Arctic, released their first annual collection of prints in 1959. Since then, the studio’s bold images of owls, seals, and ______ attracted the attention of collectors and museums in many countries.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'hunters, have'
        mistake: |-
          The other list items are followed by commas, but the last one doesn’t get one. It would divide the subject from its verb.
      - text: 'hunters have'
        correct: true
      - text: 'hunters; have'
        mistake: |-
          A semicolon belongs between two complete sentences. Here, one side has only the subject, and the other has the verb with no subject.
      - text: 'hunters: have'
        mistake: |-
          Colons often appear near lists, but a colon must follow a complete statement. The sentence hasn’t yet said anything about the images.
    rationale: |-
      The subject is “the studio’s bold images of owls, seals, and hunters,” and the verb is “have attracted.” Nothing interrupts them, so no punctuation belongs between them. The commas inside the list have already done their job.
      Shorten the subject to check: you wouldn’t put any mark in the middle of “the images have attracted attention.”

  - id: bnd-067
    difficulty: medium
    topic: choice overload
    passage: |-
      Psychologists once asked simply whether offering people more options makes them less likely to choose any. Conflicting results have shifted the discussion. If a wide selection delights shoppers in one experiment and overwhelms them in the next, under what conditions ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'does variety become a burden?'
        correct: true
      - text: 'variety becomes a burden?'
        mistake: |-
          The question mark is right, but this is statement order. A direct question beginning “under what conditions” needs “does” ahead of its subject.
      - text: 'does variety become a burden.'
        mistake: |-
          The sentence opens like a statement, which makes a period tempting. Its main clause asks something directly, however, and the main clause decides the end mark.
      - text: 'variety becomes a burden.'
        mistake: |-
          This wording would work after “psychologists ask.” The last sentence has no such reporting verb, so it would be left without a main clause.
    rationale: |-
      The “if” clause only sets up a situation. The main clause begins at “under what conditions,” and no phrase like “they wonder” introduces it, so it is a direct question. That requires question order, “does variety become,” and a question mark.
      Skip past an introductory clause before you decide whether a sentence is asking something or reporting it.

  - id: bnd-068
    difficulty: hard
    topic: dodder host detection
    passage: |-
      Dodder, a parasitic vine that must find a host soon after sprouting, has nothing resembling a nose. Its seedlings are anything but indifferent to ______ presented with no more than the airborne compounds a tomato plant releases, most will grow toward the source as if the plant itself were there.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'odors, though'
        mistake: |-
          “Though presented with no more than the compounds” reads like a natural ending. But “most will grow” then follows as a second main clause, attached by only a comma.
      - text: 'odors; though,'
        mistake: |-
          This uses “though” to set the last clause against the one before it. The two agree: growing toward a scent shows that the seedlings aren’t indifferent to odors.
      - text: 'odors, though:'
        correct: true
      - text: 'odors, though,'
        mistake: |-
          If “though” means “however,” these commas splice two main clauses. If it means “although,” the sentence treats the evidence for the seedlings’ sensitivity as a point against it.
    rationale: |-
      “Anything but indifferent” means highly responsive. That contrasts with the previous sentence, in which dodder has no nose, so “though” means “however” and ends this clause. What follows, with the core “most will grow toward the source,” is an independent clause giving the evidence. A colon after “though” introduces it.
      “Though” doesn’t always begin a dependent clause. Find the contrast before deciding where the word belongs.

  - id: bnd-069
    difficulty: easy
    topic: farm cooperatives
    passage: |-
      By forming a cooperative, farmers can share facilities that none of them could afford alone. The members of one wheat growers’ cooperative, for example, jointly own a grain elevator in Salina, Kansas; a flour mill in Enid, ______ a warehouse in Lincoln, Nebraska.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'Oklahoma; and'
        correct: true
      - text: 'Oklahoma, and'
        mistake: |-
          A comma would do in an ordinary list. This one uses commas between cities and states and has already put a semicolon after its first item.
      - text: 'Oklahoma: and'
        mistake: |-
          A colon resembles a semicolon but has a different job. It introduces or explains something and can’t separate one list item from the next.
      - text: 'Oklahoma and;'
        mistake: |-
          This has the right mark in the wrong spot. The second item ends with “Oklahoma,” so the semicolon goes there, ahead of “and.”
    rationale: |-
      The cooperative owns three facilities, and each item in the list has a comma inside it, between the city and the state. Semicolons keep such items distinct. One already follows “Kansas,” so another must follow “Oklahoma,” just before “and.”
      Once a list has used a semicolon between two of its items, it uses one between all of them.

  - id: bnd-070
    difficulty: hard
    topic: Garifuna migration
    passage: |-
      The Garifuna descend from Africans and Indigenous people of St. Vincent. Their long resistance to British rule finally broken, the lands that they had farmed for generations, and that sugar planters had coveted for decades, declared the property of the ______ who survived deportation in 1797 built new communities along Central America’s coast.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'Crown, those'
        correct: true
      - text: 'Crown; those'
        mistake: |-
          “The lands…declared the property of the Crown” looks like a clause, but lands don’t declare anything. Without “were,” it is only a description, so the semicolon follows a fragment.
      - text: 'Crown, and those'
        mistake: |-
          A comma and “and” would join two main clauses, but there has been none yet. “Broken” and “declared” are participles, and the other verbs sit inside “that” clauses.
      - text: 'Crown. Those'
        mistake: |-
          The opening is long enough to feel finished. It only sets the scene, though: neither “their long resistance” nor “the lands” has a main verb, so it can’t be a sentence.
    rationale: |-
      Two phrases set the scene: “their long resistance…broken” and “the lands…declared the property of the Crown.” In both, the verb-like word is a participle; the lands *were* declared Crown property, but “were” isn’t there. The only main clause is “those who survived…built new communities,” so a comma leads into it.
      To test an “-ed” word, ask whether the noun before it performs the action or receives it.

  - id: bnd-071
    difficulty: medium
    topic: planthopper leg gears
    passage: |-
      A jumping insect will spin out of control if one hind leg pushes off before the other. Young planthoppers of the genus *Issus* avoid this fate with the help of tiny interlocking ______ by forcing both legs to move at the same instant, keep each leap on course.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'gears, that'
        mistake: |-
          A comma is needed nearby, but “that” belongs with “keep each leap on course.” The interruption starts one word later, at “by.”
      - text: 'gears that'
        mistake: |-
          This reads smoothly until the comma after “instant.” Without an opening partner, that comma wrongly splits “that” from its verb, “keep.”
      - text: 'gears that,'
        correct: true
      - text: 'gears; that,'
        mistake: |-
          The words before the semicolon form a sentence, but those after it don’t. “That keep each leap on course” just describes the gears.
    rationale: |-
      The core wording is “gears that keep each leap on course.” The phrase “by forcing both legs to move at the same instant” interrupts it and ends with a comma, so it needs an opening comma right after “that.”
      To check a pair of commas, remove everything between them. The words left on either side should fit together perfectly.

  - id: bnd-072
    difficulty: hard
    topic: Ibn Battuta’s travels
    passage: |-
      Ibn Battuta dictated the account of his travels decades after many of the journeys it describes. Which episodes he drew from his own memory, which he assembled from the reports of other ______ to divide the historians who study the book.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'travelers; and which his editor, Ibn Juzayy, added continue'
        mistake: |-
          The commas around the editor’s name may suggest a list with semicolons. But the first two items are divided by a comma, and the dividers must match.
      - text: 'travelers, and which his editor, Ibn Juzayy, added, continue'
        mistake: |-
          These “which” clauses resemble asides that need closing. They are really the sentence’s subject, so a comma after the last one cuts it off from “continue.”
      - text: 'travelers, and which his editor, Ibn Juzayy, added continue'
        correct: true
      - text: 'travelers and which his editor, Ibn Juzayy, added, continuing'
        mistake: |-
          This sounds like one long description with a closing comment. Changing “continue” to “continuing” removes the only main verb and leaves a fragment.
    rationale: |-
      The subject is a list of three open questions: which episodes he remembered, which he assembled and which his editor added. Commas separate the items, and the name “Ibn Juzayy” has its own pair. The list then runs directly into its verb, “continue.”
      Replace a complicated list with a short label, as in “these questions continue to divide historians,” to see that no mark follows it.

  - id: bnd-073
    difficulty: easy
    topic: avalanche weak layers
    passage: |-
      To judge whether a slope is safe, avalanche forecasters dig a pit in the snow and examine its walls. They are looking for one warning sign in ______ a buried layer of loose, sugary crystals that could collapse under the weight of a skier.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'particular;'
        mistake: |-
          A semicolon needs a full sentence on each side. The words after it only name a thing, since “could collapse” is part of the description.
      - text: 'particular and'
        mistake: |-
          “And” makes the buried layer sound like a second thing that forecasters want to find. It is the one warning sign just mentioned.
      - text: 'particular'
        mistake: |-
          With no mark, the name of the warning sign runs into the statement that announces it. The reader needs a break between the two.
      - text: 'particular:'
        correct: true
    rationale: |-
      “They are looking for one warning sign in particular” is a complete statement that leaves you asking which sign. The rest of the sentence names it. A colon is the mark that introduces that kind of answer.
      If you could say “namely” at the break and the first part stands alone, a colon will work there.

  - id: bnd-074
    difficulty: medium
    topic: medieval marginalia
    passage: |-
      Any note or sketch at the edge of a medieval manuscript’s page counts as marginalia. Art historians, however, reserve the ______ for the playful images, such as knights fleeing from snails or rabbits hunting people, that decorate the borders of many otherwise solemn books.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'term “drolleries”'
        correct: true
      - text: 'term, “drolleries,”'
        mistake: |-
          Paired commas mark a word as removable. Without it, “the term” would seem to point back to “marginalia,” and the sentence would contradict the one before.
      - text: 'term, “drolleries”'
        mistake: |-
          A comma often introduces quoted speech, but nobody is speaking here. The quotation marks only show that a word is being discussed as a word.
      - text: 'term: “drolleries”'
        mistake: |-
          A colon can introduce a name after a complete thought. This thought isn’t finished until “for the playful images” says what the term is reserved for.
    rationale: |-
      The word “drolleries” tells you which term art historians reserve for playful images. The sentence would lose its meaning without it, so it is essential and attaches to “the term” with no punctuation on either side.
      Try deleting a name or label. If you can no longer tell which one is meant, don’t put commas around it.

  - id: bnd-075
    difficulty: hard
    topic: Shark Bay stromatolites
    passage: |-
      The microbial mats that build the stromatolites of Australia’s Shark Bay thrive in water saltier than most grazing snails can ______ sediment grain by grain and cementing it into domes, a process that adds less than a millimeter a year, can thus proceed largely undisturbed.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'tolerate, trapping'
        mistake: |-
          “Trapping” seems to describe the mats, and the sentence flows until its last few words. Then “can thus proceed” arrives with no subject available.
      - text: 'tolerate, their trapping'
        mistake: |-
          “Their” helps show that trapping is a new subject. But a new subject with its own verb makes a second main clause, which a comma can’t attach.
      - text: 'tolerate by trapping'
        mistake: |-
          “By” makes trapping the way the mats thrive. That uses up the phrase needed as the subject of “can thus proceed,” so the ending connects to nothing.
      - text: 'tolerate; trapping'
        correct: true
    rationale: |-
      Start from the last verb and ask what “can thus proceed.” The answer is “trapping sediment . . . and cementing it into domes,” an activity serving as a subject. That makes everything from “trapping” onward an independent clause, and a semicolon separates it from the complete clause about the mats.
      An “-ing” phrase isn’t always a description. Check whether a later verb needs it as a subject.
