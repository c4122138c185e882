subskill: Boundaries
questions:
  - id: bnd-126
    difficulty: medium
    topic: coprolite diets
    passage: |-
      Bones left at an ancient campsite indicate which animals were butchered there, but coprolites, or preserved feces, record what people actually ______ fish scales, and bits of cactus skin lodged in a single specimen can reveal the contents of meals consumed thousands of years ago.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'ate, seeds,'
        mistake: |-
          The three foods look like a list tacked onto the sentence, but they have their own verb, “can reveal.” A comma can’t attach that whole new clause.
      - text: 'ate seeds,'
        mistake: |-
          “People actually ate seeds” sounds natural, but “ate” already has its object in “what.” Two complete statements end up fused without any punctuation.
      - text: 'ate, such as seeds,'
        mistake: |-
          “Such as” turns the foods into examples within the first statement, which leaves the later verb “can reveal” with no subject.
      - text: 'ate. Seeds,'
        correct: true
    rationale: |-
      The first statement is complete at “what people actually ate.” The list that follows is the subject of a second one: “Seeds, fish scales, and bits of cactus skin…can reveal the contents of meals.” A period separates the two.
      Before treating a list as the end of a sentence, read on to see whether a verb is waiting for it.

  - id: bnd-127
    difficulty: hard
    topic: high-altitude hemoglobin
    passage: |-
      Oxygen is scarce on the Tibetan Plateau. That so many people, their hemoglobin concentrations well below those typical of Andean highlanders (whose bodies compensate for thin air by making more of the oxygen-carrying ______ that human populations have adapted to high altitudes in more than one way.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'protein) thrive there suggests'
        mistake: |-
          The parenthesis closes only the remark about Andean highlanders. The larger interruption, which opened with a comma after “people,” still needs a closing comma.
      - text: 'protein), thrive there suggests'
        correct: true
      - text: 'protein), thrive there, suggests'
        mistake: |-
          A pause between two verbs feels natural, but everything through “thrive there” is the subject of “suggests.” The second comma cuts that subject off from its verb.
      - text: 'protein) thrive there, suggests'
        mistake: |-
          This closes the interruption too late. “Thrive there” is the verb phrase that “so many people” needs, so it must stay outside the pair of commas.
    rationale: |-
      Strip the sentence to its frame: “That so many people…thrive there suggests that human populations have adapted.” The opening “that” clause is the subject, so no comma comes before “suggests.”
      Inside that subject, a description runs from “their hemoglobin concentrations” through the parenthesis. It opens with a comma and must close with one. When interruptions are nested, close each with its own mark.

  - id: bnd-128
    difficulty: medium
    topic: biochar in soil
    passage: |-
      Sandy fields often dry out quickly after rain. Mixed into such soil, the countless pore-riddled fragments of ______ charcoal made by heating husks, stalks, or wood chips with very little oxygen, a process called pyrolysis—can act like tiny sponges, holding moisture where roots can reach it.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'biochar—a'
        correct: true
      - text: 'biochar, a'
        mistake: |-
          Commas often introduce definitions, and several appear nearby. But this definition ends with a dash after “pyrolysis,” and a comma can’t pair with a dash.
      - text: 'biochar: a'
        mistake: |-
          A colon can introduce an explanation only after a complete clause. At this point the subject, “fragments,” hasn’t yet reached its verb.
      - text: 'biochar is a'
        mistake: |-
          “Biochar is a charcoal” sounds right in isolation, but “biochar” follows “of” and can’t be a subject. The sentence’s real verb is “can act.”
    rationale: |-
      The main clause is “the…fragments of biochar can act like tiny sponges.” Everything from “a charcoal” to “pyrolysis” interrupts it to define biochar. That interruption ends with a dash, so it must begin with one.
      The commas inside the definition do separate jobs. Find where the main clause resumes, and match the mark you see there.

  - id: bnd-129
    difficulty: easy
    topic: Treaty of Waitangi translations
    passage: |-
      New Zealand’s Treaty of Waitangi was drafted in English in 1840. In a single night, ______ translated the document into Māori with the help of his son. Differences in meaning between the two versions have been debated ever since.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'missionary Henry Williams'
        correct: true
      - text: 'missionary, Henry Williams,'
        mistake: |-
          Paired commas mark words that could be removed. Take out the name, though, and you get “missionary translated the document,” which doesn’t work.
      - text: 'missionary Henry Williams,'
        mistake: |-
          The name is the subject of “translated.” Placing a comma after it separates the person from the action for no grammatical reason.
      - text: 'missionary, Henry Williams'
        mistake: |-
          “Missionary” works as a title here, much like “Doctor” or “Captain.” A title leads directly into the name without a comma.
    rationale: |-
      “Missionary” is a label placed directly before a name, and the name is essential to tell you who is meant. Together they form the subject of “translated,” so no commas are needed anywhere in the phrase.
      To test a name, try deleting it. If the sentence falls apart, don’t put commas around it.

  - id: bnd-130
    difficulty: hard
    topic: Sundiata epic variants
    passage: |-
      On this much the many versions of the West African epic of Sundiata, however widely the griots who perform them may diverge over the hero’s years in exile, ______ child mocked for being unable to walk grows up to defeat a sorcerer-king and found the Mali Empire.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'agree on: a'
        mistake: |-
          “Agree on” is a familiar pairing, but the sentence has already used that preposition in its first word. Repeating it gives “on this much the versions agree on.”
      - text: 'agree, a'
        mistake: |-
          “A child mocked for being unable to walk” looks like a mere phrase, but it goes on to take the verb “grows.” The comma splices two independent clauses.
      - text: 'agree: a'
        correct: true
      - text: 'agreeing: a'
        mistake: |-
          If you took “may diverge” as the main verb, a participle seems right. But that verb belongs to the “however” clause, so “versions” still needs its own.
    rationale: |-
      Remove the “however widely” interruption and restore the usual order: “The many versions…agree on this much.” That is a complete clause, and “this much” promises an explanation. A second complete clause, “a child…grows up,” supplies it, so a colon belongs between them.
      When a sentence begins with a phrase moved out of position, move it back before judging what is missing.

  - id: bnd-131
    difficulty: easy
    topic: village savings lockboxes
    passage: |-
      In many villages without banks, neighbors pool their savings in a metal box fitted with three padlocks. Each key is entrusted to a different member. This simple arrangement prevents any one ______ opening the box unless the other two key holders are present.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'person from'
        correct: true
      - text: 'person, from'
        mistake: |-
          “From opening the box” isn’t an extra detail. It says what the arrangement prevents, so a comma shouldn’t divide it from the words before it.
      - text: 'person from:'
        mistake: |-
          A colon must follow a complete statement, and “this simple arrangement prevents any one person from” breaks off in the middle of a phrase.
      - text: 'person; from'
        mistake: |-
          A semicolon needs a full sentence on each side. The words beginning “from opening the box” could not stand alone as one.
    rationale: |-
      The pattern “prevents someone from doing something” is a single unit of meaning. Here it is “prevents any one person from opening the box,” and no part of it is optional or starts a new clause. It needs no punctuation.
      Use a mark only when you can name the job it is doing.

  - id: bnd-132
    difficulty: medium
    topic: Palmyra caravans
    passage: |-
      Merchants in ancient Palmyra, an oasis city in the Syrian Desert, often thanked those who had financed or protected their caravans by erecting statues. Much of what historians know about the city’s trade comes from the accompanying ______ carved in both Greek and the local dialect of Aramaic.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'inscriptions; many of them'
        mistake: |-
          “Many of them carved” can pass for a subject and verb, but inscriptions don’t carve anything. “Carved” only describes them, so no full clause follows the semicolon.
      - text: 'inscriptions, many of them were'
        mistake: |-
          Adding “were” turns the description into a complete sentence. A comma by itself is then too weak to connect it to the first clause.
      - text: 'inscriptions, many of them'
        correct: true
      - text: 'inscriptions. Many of which were'
        mistake: |-
          “Many of which were” would be fine after a comma. After a period, “which” makes the new sentence a dependent fragment.
    rationale: |-
      The sentence is complete at “inscriptions.” The words “many of them carved in both Greek and…Aramaic” add a description, with “carved” acting as an adjective instead of a main verb. A comma attaches such a supplement.
      Small words decide these cases: “many of them were carved” is a sentence, while “many of them carved” in this sense is not.

  - id: bnd-133
    difficulty: hard
    topic: study preregistration
    passage: |-
      Preregistration, in which investigators publicly record their predictions before collecting any data, makes the questionable practice that American social psychologist and longtime scholar of group ______ “HARKing” (short for “hypothesizing after the results are known”) considerably easier to detect.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'behavior, Norbert Kerr, writing in 1998, dubbed'
        mistake: |-
          After so long a description, commas around the name sound natural. But the description has no “a” or “the”; it is a title and can’t stand without the name.
      - text: 'behavior, Norbert Kerr, writing in 1998 dubbed'
        mistake: |-
          This sets off the essential name as though it were optional, and it leaves the truly optional phrase, “writing in 1998,” without a closing comma.
      - text: 'behavior Norbert Kerr, writing in 1998, dubbed,'
        mistake: |-
          A comma often precedes quoted speech, but “HARKing” is a name that completes the verb “dubbed.” Nothing should come between the two.
      - text: 'behavior Norbert Kerr, writing in 1998, dubbed'
        correct: true
    rationale: |-
      “American social psychologist and longtime scholar of group behavior” is one long title, so it runs straight into “Norbert Kerr.” The phrase “writing in 1998” is removable and takes a pair of commas. Finally, “dubbed” leads directly to the term Kerr chose.
      Shorten a long title to one word to test it: you wouldn’t put a comma in “psychologist Norbert Kerr.”

  - id: bnd-134
    difficulty: easy
    topic: coastal upwelling
    passage: |-
      Along the coast of Peru, steady winds push surface water away from the shore, and colder water rises to replace it. This process—known to oceanographers as ______ nutrients up from the depths and supports enormous schools of anchovies.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'upwelling, carries'
        mistake: |-
          A comma could close this interruption only if a comma had opened it. The opening mark, right after “process,” is a dash.
      - text: 'upwelling—carries'
        correct: true
      - text: 'upwelling carries'
        mistake: |-
          “Upwelling carries nutrients” reads smoothly, but the subject is “this process.” The side remark that began with a dash is never closed.
      - text: 'upwelling; carries'
        mistake: |-
          A semicolon divides two complete sentences. Here it would leave the subject on one side and its verb, “carries,” on the other.
    rationale: |-
      The main sentence is “This process carries nutrients up from the depths.” The words “known to oceanographers as upwelling” interrupt it to supply a name. Since a dash opens the interruption, a second dash has to close it.
      Marks around a mid-sentence aside come in matching pairs, so look back to see which one was used first.

  - id: bnd-135
    difficulty: hard
    topic: fresco technique
    passage: |-
      With the durability of true fresco, in which pigment bonds with fresh lime plaster as the wall sets, comes a ______ the plaster accepts color only while it is damp, a matter of hours, whatever portion the artist has left unpainted by evening must be cut away and laid anew.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'price, because'
        mistake: |-
          This sounds fine until “whatever portion…must be cut away” arrives. That is a second main clause, and only commas would connect it to the first.
      - text: 'price because'
        mistake: |-
          Attaching the reason to “comes a price” leaves the final clause spliced on with a comma. “Whatever portion” is that clause’s subject, not a dependent add-on.
      - text: 'price: because'
        correct: true
      - text: 'price: because,'
        mistake: |-
          The colon is well placed, but “because” leads directly into its own clause, “the plaster accepts color.” No interruption follows it to justify a comma.
    rationale: |-
      There are two main clauses. The first is inverted: “With the durability…comes a price.” The second is “whatever portion the artist has left unpainted…must be cut away,” and the “because” clause introduces it. Since this second statement spells out the price, a colon goes before “because.”
      A dependent clause can lean forward or backward. Count the main clauses before deciding where it belongs.

  - id: bnd-136
    difficulty: medium
    topic: Cather's landscapes
    passage: |-
      In Willa Cather’s fiction, land is rarely a mere backdrop. The expanse of red prairie grass that the young narrator encounters in *My Ántonia* (a novel drawing on Cather’s own childhood in Nebraska, where her family settled in ______ so constantly in the wind that it resembles a living thing.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: '1883), moves'
        mistake: |-
          The comma before “where” sits inside the parentheses and needs no partner outside them. This added comma splits the subject, “expanse,” from its verb.
      - text: '1883, moves'
        mistake: |-
          A comma might seem to finish the “where” clause, but the parenthesis that opened before “a novel” would then never be closed.
      - text: '1883) it moves'
        mistake: |-
          After a long aside, “it” feels like a helpful restart. But “the expanse” is still waiting for a verb, and the pronoun gives that verb a second subject.
      - text: '1883) moves'
        correct: true
    rationale: |-
      The aside beginning “a novel” needs its closing parenthesis after “1883.” Now skip the aside and read what remains: “The expanse of red prairie grass that the young narrator encounters in *My Ántonia* moves so constantly.” The subject runs directly into its verb.
      Punctuate the surrounding sentence exactly as you would if the parentheses and their contents weren’t there.

  - id: bnd-137
    difficulty: hard
    topic: pitch drop viscosity
    passage: |-
      Demonstrating that an apparent solid can flow requires only a quantity of pitch, a substance that a hammer will shatter but that a steel ball, given enough time, will sink ______ its stem kept sealed until the pitch, poured in hot, has settled; and patience, since a decade may pass between drops.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'into a glass funnel;'
        mistake: |-
          “Sink into a glass funnel” reads smoothly, but the ball sinks into the pitch. This buries the second item and makes its description an item of its own.
      - text: 'into, a glass funnel,'
        mistake: |-
          The break is in the right spot, but the list uses a semicolon before “and patience.” Its first two items must be separated the same way.
      - text: 'into; a glass funnel,'
        correct: true
      - text: 'into: a glass funnel,'
        mistake: |-
          A colon would present the funnel as an explanation of the pitch. The funnel is a separate requirement, equal in rank to the pitch and the patience.
    rationale: |-
      The demonstration requires three things: pitch, a funnel, and patience. Each carries a description with commas, so semicolons divide the items. The first ends on “into,” since pitch is “a substance…that a steel ball…will sink into.” The second is “a glass funnel,” joined by a comma to the description of its stem.
      In a complex list, identify the items before punctuating them.

  - id: bnd-138
    difficulty: easy
    topic: Cornish language revival
    passage: |-
      Cornish is a Celtic language from the southwestern tip of Britain. Although it had largely fallen out of everyday use by the end of the eighteenth ______ began reviving it in the early 1900s with the help of old plays and other surviving manuscripts.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'century, enthusiasts'
        correct: true
      - text: 'century. Enthusiasts'
        mistake: |-
          The words before this period start with “although,” which makes them an unfinished thought. Left by themselves, they form a sentence fragment.
      - text: 'century; enthusiasts'
        mistake: |-
          Both sides have a subject and a verb, but the “although” side can’t stand alone, as the words before a semicolon must.
      - text: 'century, but enthusiasts'
        mistake: |-
          “Although” has already signaled the contrast. Adding “but” signals it twice and leaves the sentence without a proper main clause.
    rationale: |-
      “Although it had largely fallen out of everyday use” is a dependent clause: it makes you wait for the main point. That point is “enthusiasts began reviving it.” A comma joins an opening dependent clause to the main clause.
      Watch for first words such as “although,” “when,” and “if,” which tell you that a comma is coming.

  - id: bnd-139
    difficulty: medium
    topic: jack pine serotiny
    passage: |-
      A wildfire that kills every mature jack pine in its path may also plant the next ______ for years inside cones glued shut with resin, the trees’ seeds are released by the heat and fall onto ground that has just been cleared of competing plants.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'generation, sealed'
        mistake: |-
          The phrase about cones seems to describe “generation,” but then “the trees’ seeds are released” begins a new main clause with only a comma before it.
      - text: 'generation. Sealed'
        correct: true
      - text: 'generation sealed'
        mistake: |-
          With no mark here, the first sentence stretches all the way to “resin,” where a comma alone would have to join it to the second.
      - text: 'generation, which is sealed'
        mistake: |-
          “Which is sealed” fits the words immediately around it. Read further, though, and two independent clauses remain with no conjunction or strong mark between them.
    rationale: |-
      The text makes two complete statements: a wildfire “may also plant the next generation,” and “the trees’ seeds are released by the heat.” The phrase about being sealed in cones describes the seeds, so it opens the second statement. A period must come before it.
      A descriptive phrase between two independent clauses doesn’t connect them; you still need a sentence boundary.

  - id: bnd-140
    difficulty: hard
    topic: community land trusts
    passage: |-
      Community land trusts keep houses affordable by capping resale prices, a restriction that would seem to bar residents from building wealth. Nowhere is it written that a house must soar in value to enrich its ______ money that would otherwise have gone to a landlord accumulates as equity.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'owner; however, as a mortgage is paid down,'
        mistake: |-
          This is the familiar pattern for “however,” but it sets the last clause against the one before it. Those two agree: owners can gain without soaring prices.
      - text: 'owner, however; as a mortgage is paid down,'
        correct: true
      - text: 'owner, however, as a mortgage is paid down,'
        mistake: |-
          Reading “as” to mean “because” makes this flow at first. But “money…accumulates” is a main clause, and nothing stronger than a comma precedes it.
      - text: 'owner; however, as a mortgage is paid down;'
        mistake: |-
          The two semicolons isolate “however, as a mortgage is paid down,” a dependent clause. It needs to stay attached to the statement about money accumulating.
    rationale: |-
      Locate the contrast. The first sentence suggests that residents can’t build wealth. The clause beginning “nowhere” pushes back: a house needn’t soar in value to enrich its owner. So “however” belongs at the end of that clause.
      The statement about the mortgage then explains how owners gain, and a semicolon introduces it. Let the logic, not the usual pattern, decide which clause gets “however.”
