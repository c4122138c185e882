subskill: Boundaries
questions:
  - id: bnd-001
    difficulty: easy
    topic: Maria Tallchief’s ballet
    passage: |-
      Osage ballerina Maria Tallchief became a star of the New York City Ballet in the late 1940s. Her performance in *Firebird*—a ballet based on Russian tales about a magical ______ audiences with its speed and power and helped establish the young company’s reputation.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'creature, thrilled'
        mistake: |-
          Commas can surround extra information, but this description opens with a dash. A comma can’t close what a dash has opened.
      - text: 'creature—thrilled'
        correct: true
      - text: 'creature thrilled'
        mistake: |-
          With no closing mark, the description of the ballet runs into the main verb, and it briefly sounds as if the creature did the thrilling.
      - text: 'creature; thrilled'
        mistake: |-
          A semicolon needs a complete sentence on each side. This one strands the subject, “her performance,” on one side and its verb on the other.
    rationale: |-
      The main sentence is “Her performance in *Firebird* thrilled audiences.” The words “a ballet based on Russian tales about a magical creature” interrupt it with extra information. Because the interruption begins with a dash, it must end with one.
      Whenever a choice contains a dash, scan the rest of the sentence for its partner.

  - id: bnd-002
    difficulty: medium
    topic: Gujarat stepwells
    passage: |-
      The stepwells of Gujarat, India, allowed people to walk down to groundwater even in the driest months. Rani ki Vav, an eleventh-century stepwell whose walls are lined with hundreds of sculptures that depict deities and their ______ buried in silt for centuries before archaeologists restored it.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'attendants lay'
        mistake: |-
          “Attendants lay buried” sounds smooth, but the subject of “lay” is Rani ki Vav. The long description between them still needs its closing comma.
      - text: 'attendants—lay'
        mistake: |-
          A dash may feel right after such a long description, but the description began with a comma, and the marks at its two ends must match.
      - text: 'attendants; it lay'
        mistake: |-
          The second half becomes a sentence, but the first half doesn’t. “Are lined” and “depict” belong to the description, leaving Rani ki Vav with no verb.
      - text: 'attendants, lay'
        correct: true
    rationale: |-
      Strip the sentence to its core: “Rani ki Vav lay buried in silt.” Everything from “an eleventh-century stepwell” through “attendants” describes the subject. That description opens with a comma, so a second comma has to close it.
      The longer an interruption runs, the easier it is to forget that it started. Trace each verb back to its subject.

  - id: bnd-003
    difficulty: hard
    topic: sonoluminescence explained
    passage: |-
      In sonoluminescence, sound waves cause a bubble in a liquid to collapse and emit light. Brief as the resulting flashes are, each one lasting less than a billionth of a second before the gas inside the bubble cools and goes ______ recur so rapidly that an observer sees a steady, starlike glow.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'dark, they'
        correct: true
      - text: 'dark; they'
        mistake: |-
          The opening is long and has several verbs, so it feels complete. But “brief as the flashes are” means “although the flashes are brief” and can’t stand before a semicolon.
      - text: 'dark, but they'
        mistake: |-
          There is a contrast here, but “brief as” already expresses it. “But” would have to link two main clauses, and no main clause has appeared yet.
      - text: 'dark. They'
        mistake: |-
          A period leaves a fragment behind. “Brief as the resulting flashes are” is dependent, and “each one lasting” only adds description without supplying a main verb.
    rationale: |-
      “Brief as the resulting flashes are” is a dependent clause meaning “although the flashes are brief.” The phrase beginning “each one lasting” adds detail but no main verb. The main clause arrives only with “they recur,” so a comma is the mark that leads into it.
      Length doesn’t make a clause independent. Check how it begins before using a period or semicolon.

  - id: bnd-004
    difficulty: easy
    topic: Chinese civil examinations
    passage: |-
      Candidates for government posts in imperial China spent years memorizing Confucian texts and writing practice essays. The most ambitious of these students endured the long preparation in the hope of earning one particular ______ highest degree in the examination system.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'prize: the'
        correct: true
      - text: 'prize; the'
        mistake: |-
          A semicolon looks similar to a colon but joins two complete sentences. “The highest degree in the examination system” has no verb, so it isn’t one.
      - text: 'prize. The'
        mistake: |-
          The first part could end at “prize,” but the words left over would only name a thing without saying anything about it, creating a fragment.
      - text: 'prize the'
        mistake: |-
          Without punctuation, two noun phrases collide: “one particular prize the highest degree.” The reader needs a mark to show that the second identifies the first.
    rationale: |-
      The words up to “prize” form a complete sentence and leave you asking which prize. The phrase after the blank answers that question. A colon is made for this job: it follows a complete statement and introduces what the statement promised.
      If you could say “namely” at the break, a colon is likely to work there.

  - id: bnd-005
    difficulty: hard
    topic: bdelloid rotifer drying
    passage: |-
      Bdelloid rotifers can survive being completely dried out, an ordeal that fractures their DNA. That the mechanisms these microscopic animals use to reassemble their chromosomes once water returns can also repair the damage caused by intense ______ why the rotifers tolerate doses far higher than any they encounter in nature.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'radiation, may explain'
        mistake: |-
          You may want a breath after so many words, but all of them form the subject. A lone comma can’t come between a subject and its verb.
      - text: 'radiation may explain'
        correct: true
      - text: 'radiation; this may explain'
        mistake: |-
          This would work if the sentence began with “the mechanisms.” The opening “that” makes the whole first part a noun clause, which can’t stand alone before a semicolon.
      - text: 'radiation, which may explain'
        mistake: |-
          “Which” turns the sentence’s only main verb into part of a side comment. The subject beginning “that the mechanisms” is then left with no verb at all.
    rationale: |-
      The opening “that” means “the fact that.” It turns everything through “radiation” into one long subject, whose verb is “may explain.” In short, the sentence says, “This fact may explain why the rotifers tolerate high doses.” Nothing should separate that subject from its verb.
      Try replacing a long opening with “this fact” to see what the sentence needs next.

  - id: bnd-006
    difficulty: medium
    topic: crowdfunding momentum
    passage: |-
      Crowdfunding campaigns that attract pledges in their first hours often go on to reach their goals. Are those projects simply better, or do people follow the crowd? By making small pledges to randomly selected campaigns, economist Lian Deng hopes to learn how strongly ______
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'early support influences later backers.'
        correct: true
      - text: 'does early support influence later backers?'
        mistake: |-
          This copies the form of the direct question just before it. After “hopes to learn,” though, the question is only reported, so it takes neither “does” nor a question mark.
      - text: 'early support influences later backers?'
        mistake: |-
          The word order is right, but the sentence as a whole tells you what Deng hopes to do. A statement ends with a period even when it mentions something unknown.
      - text: 'does early support influence later backers.'
        mistake: |-
          The period is right, but putting “does” ahead of the subject creates the word order of a direct question, which can’t follow “hopes to learn how strongly.”
    rationale: |-
      The main clause is “Lian Deng hopes to learn,” which makes a statement. The question inside it is indirect, so it uses normal word order, subject before verb, and the sentence ends with a period.
      Decide on end punctuation from the main clause of the sentence you’re completing. A real question nearby doesn’t change that.

  - id: bnd-007
    difficulty: hard
    topic: mole cricket acoustic burrows
    passage: |-
      A male mole cricket sings from a burrow whose flared openings act like a loudspeaker’s horn. Chirping between bouts of digging, he reshapes the chamber until it resonates at the pitch of his ______ much of the sound his wings would otherwise waste does the finished burrow, little more than a hole in damp soil, direct skyward that females flying far overhead can hear him.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'song, so'
        mistake: |-
          A comma plus “so” usually joins two clauses, but this “so” doesn’t mean “therefore.” It belongs to “so much…that,” which leaves the comma alone between two sentences.
      - text: 'song, and so,'
        mistake: |-
          This treats “and so” as a transition. Cutting “so” off from “much” leaves no reason for the inverted “does the finished burrow” and nothing for the last “that” to complete.
      - text: 'song. So'
        correct: true
      - text: 'song; so,'
        mistake: |-
          The semicolon is strong enough, but the comma turns “so” into a word meaning “therefore.” Here it modifies “much” and can’t be separated from it.
    rationale: |-
      The words after the blank are inverted. In normal order they say, “The finished burrow directs so much of the sound skyward that females can hear him.” “So” is part of “so much…that,” not a conjunction, so nothing joins this independent clause to the one before. A period is needed.
      Before trusting a comma plus “so,” check that “so” means “therefore.”

  - id: bnd-008
    difficulty: easy
    topic: bossa nova guitar
    passage: |-
      The musical style known as bossa nova emerged in Rio de Janeiro in the late 1950s. Using his thumb for the bass notes and his fingers for the chords, Brazilian ______ turned the rhythms of samba percussion into a quiet, swaying accompaniment.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'guitarist, João Gilberto,'
        mistake: |-
          A pair of commas marks a name as removable. Take this one out and you get “Brazilian guitarist turned the rhythms,” which no longer works.
      - text: 'guitarist João Gilberto,'
        mistake: |-
          The title and name are correctly joined, but the comma afterward cuts the subject off from its verb, “turned,” for no grammatical reason.
      - text: 'guitarist João Gilberto'
        correct: true
      - text: 'guitarist, João Gilberto'
        mistake: |-
          It’s tempting to pause before a name, but “Brazilian guitarist” works as a title here, and no comma goes between a title and the name it introduces.
    rationale: |-
      “Brazilian guitarist” acts as a title, and the name tells you which guitarist is meant. Together they form the subject of “turned,” so no commas belong before or after the name.
      To test commas around a name, read the sentence without the name. If the sentence falls apart, leave the commas out.

  - id: bnd-009
    difficulty: medium
    topic: synchrony and cooperation
    passage: |-
      Does moving in time with others make people more cooperative? Before asking volunteers to share a reward, psychologist Awa Sawadogo assigned each to one of three activities: drumming, which was done to a common beat; walking, which was done in step with a ______ which was done alone.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'partner, and stretching,'
        mistake: |-
          Commas separate items in a simple list, but this list has already used a semicolon after “beat.” The next boundary between items needs the same mark.
      - text: 'partner, and stretching;'
        mistake: |-
          The two marks are swapped. This tacks stretching onto the walking item and then separates it from its own description, “which was done alone.”
      - text: 'partner; and stretching,'
        correct: true
      - text: 'partner; and stretching'
        mistake: |-
          The semicolon is correct, but “which was done alone” is added information, like the other two “which” clauses, and needs a comma before it as they do.
    rationale: |-
      Each of the three items has the same shape: an activity, a comma, and a “which” clause. Because the items contain commas, semicolons separate them. You need a semicolon to end the walking item and a comma after “stretching.”
      In a complicated list, use the first complete item as your model for punctuating the rest.

  - id: bnd-010
    difficulty: hard
    topic: Machado de Assis’s narrators
    passage: |-
      The narrator of Machado de Assis’s novel *Dom Casmurro* is certain that his wife betrayed him. His evidence, much of it resting on a resemblance that he perceives between his son and a friend, persuaded generations of ______ the fact that every detail comes from a jealous man trained in law has given later critics pause.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'readers, despite'
        mistake: |-
          “Despite the fact that” is a familiar phrase, but here “the fact” is the subject of “has given.” Making it the object of “despite” leaves that verb without a subject.
      - text: 'readers, yet'
        correct: true
      - text: 'readers, however,'
        mistake: |-
          “However” expresses the right contrast, but it isn’t a conjunction. With only commas around it, the two main clauses form a comma splice.
      - text: 'readers,'
        mistake: |-
          This treats what follows as a phrase renaming the evidence. It is really a full clause, “the fact…has given later critics pause,” so a comma alone is too weak.
    rationale: |-
      Find the main subjects and verbs: “His evidence…persuaded” and “the fact…has given.” Two independent clauses can be joined by a comma plus a coordinating conjunction, and “yet” is one, like “but.”
      Don’t commit to a choice because its next few words sound natural. Make sure that every verb, including the last, still has a subject.

  - id: bnd-011
    difficulty: medium
    topic: Göbekli Tepe
    passage: |-
      The people who built Göbekli Tepe, a site in what is now Türkiye, had neither metal tools nor wheels. Some 11,000 years ago, they nevertheless managed to cut massive pillars from the limestone bedrock, decorate them with carvings of foxes and ______ them upright in rounded enclosures.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'snakes, and set'
        correct: true
      - text: 'snakes; and set'
        mistake: |-
          Long items can make a semicolon seem necessary, but the first two actions are separated by a comma, and one list can’t switch separators partway through.
      - text: 'snakes and, set'
        mistake: |-
          The comma is on the wrong side of the conjunction. In a series it comes before “and,” never between “and” and the final item.
      - text: 'snakes. And set'
        mistake: |-
          The “and” in “foxes and snakes” may make the list seem finished. It joins two animals, though, and the third action becomes a fragment when cut off.
    rationale: |-
      The builders managed to do three things: cut pillars, decorate them, and set them upright. A comma follows the first action, so a comma and “and” should introduce the last. “Foxes and snakes” is just a pair inside the second item.
      Identify a list’s items by their matching first words, here three verbs, before you punctuate it.

  - id: bnd-012
    difficulty: easy
    topic: vernal pools
    passage: |-
      Shallow woodland ponds known as vernal pools fill with rain and melted snow each spring. Most of the pools dry up completely by late ______ they cannot support the fish that would otherwise eat the eggs of frogs and salamanders.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'summer, therefore,'
        mistake: |-
          Commas can surround “therefore” in the middle of one clause. Here it sits between two complete sentences, and commas aren’t strong enough to join them.
      - text: 'summer therefore'
        mistake: |-
          “Therefore” shows how the ideas are related, but it can’t connect them by itself. With no punctuation, the two sentences become a run-on.
      - text: 'summer therefore,'
        mistake: |-
          A comma does belong after “therefore,” but nothing marks the end of the first complete thought at “summer,” so the sentences still run together.
      - text: 'summer; therefore,'
        correct: true
    rationale: |-
      “Most of the pools dry up” and “they cannot support the fish” could each be a sentence. A semicolon separates them, and “therefore,” followed by a comma, introduces the second as the result of the first.
      Words such as “therefore” and “however” don’t join sentences the way “and” does. They need a semicolon or period to help.

  - id: bnd-013
    difficulty: hard
    topic: structured job interviews
    passage: |-
      Structured interviews generally predict job performance better than informal conversations do. However much hiring managers may resent the format’s central requirement (every applicant—no matter how promising or unusual—must be asked the same questions in the same ______ consistency is precisely what allows one candidate to be compared fairly with another.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'order), such'
        correct: true
      - text: 'order); such'
        mistake: |-
          This reads “however” as a transition opening a full sentence. “However much” means “no matter how much,” so the first clause is dependent and can’t precede a semicolon.
      - text: 'order, such'
        mistake: |-
          The comma ends the introductory clause, but the parenthesis before “every applicant” is never closed. The second dash closed only the smaller interruption inside it.
      - text: 'order), but such'
        mistake: |-
          The parenthesis closes properly, but “but” needs a main clause before it. The only complete statement so far is inside the parentheses, where it doesn’t count.
    rationale: |-
      Two things end at “order.” One is the aside in parentheses, which needs its closing mark. The other is the dependent clause “However much hiring managers may resent the format’s central requirement,” which needs a comma before the main clause.
      Close the parentheses first, then read the sentence without them and add whatever punctuation it would need anyway.

  - id: bnd-014
    difficulty: easy
    topic: Polish film posters
    passage: |-
      In the 1950s and 1960s, Polish artists became famous for film posters that used dreamlike paintings in place of photographs of stars. A collector who owns hundreds of these posters plans to exhibit them in three cities: Kraków, Poland; Lyon, ______ Kyoto, Japan.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'France, and'
        mistake: |-
          A comma before “and” is normal in simple lists. In this one, commas link each city with its country, and semicolons do the separating.
      - text: 'France: and'
        mistake: |-
          A colon introduces a list, and the one after “cities” has already done so. A second colon can’t be used to divide the items.
      - text: 'France; and'
        correct: true
      - text: 'France and;'
        mistake: |-
          This is the right mark in the wrong spot. The second item ends with “France,” so the semicolon must come before the “and” that introduces Kyoto.
    rationale: |-
      Every item in the list is a city and a country with a comma between them. To keep the items distinct, the writer separates them with semicolons, as you can see after “Poland.” Another is needed after “France.”
      Once a list uses a semicolon between two items, it should use one between all of them.

  - id: bnd-015
    difficulty: medium
    topic: swarm robots
    passage: |-
      A robot swarm can complete a task even though no single member is in charge. The two hundred coin-sized machines in engineer Haruka Endo’s ______ of which can sense only its nearest neighbors, arrange themselves into rings and spirals by following a few simple rules.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'laboratory each'
        mistake: |-
          “Machines…each” may sound natural, but “each of which” begins an added comment. The comma after “neighbors” closes that comment, so something has to open it.
      - text: 'laboratory; each'
        mistake: |-
          “Each” can look like the start of a new clause, but the words before the semicolon have no verb. The verb for “machines” is “arrange,” much later.
      - text: 'laboratory—each'
        mistake: |-
          A dash could open this aside only if another dash closed it. Look ahead to “neighbors” and you’ll find a comma there instead.
      - text: 'laboratory, each'
        correct: true
    rationale: |-
      The core sentence is “The machines…arrange themselves into rings and spirals.” The clause “each of which can sense only its nearest neighbors” is extra information. It ends with a comma, so it must begin with one.
      The matching mark isn’t always behind you. When the blank opens an aside, look ahead to see how the aside closes.

  - id: bnd-016
    difficulty: hard
    topic: kea play calls
    passage: |-
      Kea, parrots native to New Zealand, warble as they play. The readiness with which wild kea, upon merely hearing a recording of this call, begin chasing one another makes the suggestion that the warble spreads a mood among the birds much as laughter, itself famously contagious, does among ______ to dismiss.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'humans, difficult'
        mistake: |-
          A pause feels welcome, but the commas around “itself famously contagious” are already a pair. This one would split the object of “makes” from the adjective that completes it.
      - text: 'humans difficult'
        correct: true
      - text: 'humans is difficult'
        mistake: |-
          “The suggestion…is difficult to dismiss” sounds like a sentence, but “the suggestion” is already the object of “makes.” It can’t also be the subject of a second main verb.
      - text: 'humans: it is difficult'
        mistake: |-
          “Makes the suggestion” can sound finished, as if it meant “suggests.” But readiness can’t offer a suggestion; it makes one difficult to dismiss, so the colon interrupts an unfinished clause.
    rationale: |-
      The frame is “The readiness…makes the suggestion difficult to dismiss,” like “practice makes the job easy.” Everything from “that the warble” through “humans” only tells you which suggestion is meant. “Difficult” completes “makes,” so it needs no new verb and no punctuation before it.
      After “make,” “find,” or “consider,” watch for a describing word that arrives long after the object.

  - id: bnd-017
    difficulty: easy
    topic: Mexican rural school missions
    passage: |-
      In the 1920s, Mexico’s government began sending teams known as cultural missions to train teachers in rural villages. A team might stay for only a few weeks. How, in so short a time, ______ One answer was to teach practical skills that villagers could pass along.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'it could make a lasting difference?'
        mistake: |-
          The question mark fits, but “it could” is the word order of a statement. A direct question moves the helping verb in front of the subject.
      - text: 'could it make a lasting difference.'
        mistake: |-
          The words are in the right order for a question, but a sentence that asks something directly can’t end with a period.
      - text: 'could it make a lasting difference?'
        correct: true
      - text: 'it could make a lasting difference.'
        mistake: |-
          These words would be a sentence by themselves, but they follow “how.” “How it could make a lasting difference” is a fragment with no main clause.
    rationale: |-
      The sentence begins with “how,” and the next one offers “one answer,” so the writer is asking a question directly. A direct question puts the helping verb before the subject, “could it,” and ends with a question mark.
      Check two things in every choice of this kind: the word order and the end mark. They have to agree.

  - id: bnd-018
    difficulty: hard
    topic: rainfall index insurance
    passage: |-
      Rainfall index insurance pays farmers whenever a local gauge records too little rain, an arrangement that spares insurers costly field inspections and keeps premiums low. What makes the policies affordable does not always make them ______ a farmer whose crops wither while scattered storms happen to soak the gauge a few miles away collects nothing.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'dependable; however,'
        mistake: |-
          This is the usual pattern, but it sets the unpaid farmer against the claim that the policies can be undependable. That farmer is an example of the claim.
      - text: 'dependable, however,'
        mistake: |-
          “A farmer…collects nothing” is a full clause, though its verb comes late. Two commas around “however” can’t hold two independent clauses together.
      - text: 'dependable, however;'
        correct: true
      - text: 'dependable however;'
        mistake: |-
          The semicolon is in the right position, but a “however” that ends a clause must be set off from that clause by a comma.
    rationale: |-
      The two independent clauses need a semicolon, so the real question is which one owns “however.” The contrast is between the first sentence’s benefits and the warning that the policies aren’t always dependable. The unpaid farmer illustrates that warning. So “however” ends the first clause, with a comma before it and the semicolon after.
      Locate the contrast before you position the transition.

  - id: bnd-019
    difficulty: medium
    topic: Manila galleons
    passage: |-
      For about 250 years, Spanish galleons crossed the Pacific between the Philippines and Mexico. Ships making the long, stormy voyage to Acapulco carried spices, silk, and Chinese ______ returning to Manila were loaded chiefly with silver from American mines.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'porcelain, those'
        mistake: |-
          After a list, one more comma feels natural. But “those returning to Manila were loaded” has its own subject and verb, so this creates a comma splice.
      - text: 'porcelain those'
        mistake: |-
          With no mark at all, the sentence about ships going to Acapulco runs directly into the separate sentence about ships going to Manila.
      - text: 'porcelain, with those'
        mistake: |-
          “With those returning to Manila” sounds fine at first, but “with” introduces a phrase. It can’t introduce a clause containing the full verb “were loaded.”
      - text: 'porcelain; those'
        correct: true
    rationale: |-
      “Ships…carried spices, silk, and Chinese porcelain” is one complete clause. “Those returning to Manila were loaded chiefly with silver” is another, with “those” standing for ships. A semicolon correctly joins two related independent clauses.
      An “-ing” word right after the blank can disguise a full clause, so keep reading to see whether a main verb follows.

  - id: bnd-020
    difficulty: hard
    topic: reindeer ultraviolet vision
    passage: |-
      Reindeer depend heavily on lichens in winter. The pale patches, so easily overlooked by a person scanning a snowfield, may be conspicuous to the animals ______ the ultraviolet light that snow reflects and certain lichens absorb, radiation largely filtered out by the lens of the human eye, reaches a reindeer’s retina.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'themselves, for'
        correct: true
      - text: 'themselves for'
        mistake: |-
          Without a comma, “for” reads as a preposition, as in “conspicuous for the light.” When it joins two independent clauses, as it must here, it needs the comma.
      - text: 'themselves, because of'
        mistake: |-
          The logic is right, but “because of” takes only a noun phrase. It swallows “the ultraviolet light,” and the final verb, “reaches,” is left without a subject.
      - text: 'themselves,'
        mistake: |-
          The words after the blank can pass for a long descriptive phrase until “reaches” turns up. They form an independent clause, which a comma alone can’t attach.
    rationale: |-
      Remove the descriptions and two independent clauses remain: “The pale patches may be conspicuous” and “the ultraviolet light reaches a reindeer’s retina.” The second explains the first. “For,” meaning “because,” is a coordinating conjunction, and with a comma it joins them.
      Remember the less common joining words, “for,” “nor,” and “yet.” They follow the same comma rule as “and.”

  - id: bnd-021
    difficulty: easy
    topic: concert pitch standards
    passage: |-
      Before a performance, the members of an orchestra tune their instruments to the same note, usually an A played by the oboe. Musicians use the ______ to describe this shared standard, which today is commonly set at 440 vibrations per second.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'term, “concert pitch,”'
        mistake: |-
          Two commas would make the quoted words optional. Without them, “musicians use the term” leaves the reader with no idea which term is meant.
      - text: 'term: “concert pitch”'
        mistake: |-
          A colon can introduce a term after a finished statement. This one breaks into the middle of “use the term…to describe,” before the thought is complete.
      - text: 'term, “concert pitch”'
        mistake: |-
          A comma often comes before quoted speech, but no one is speaking here. The quoted words simply identify the term and must stay attached to it.
      - text: 'term “concert pitch”'
        correct: true
    rationale: |-
      The words “concert pitch” tell you which term musicians use, and nothing earlier has named it. Information that identifies a noun is essential, so it follows the noun with no punctuation.
      Quotation marks don’t automatically call for a comma. Ask whether the reader needs the quoted words to know what you are talking about.

  - id: bnd-022
    difficulty: medium
    topic: Lake Natron chemistry
    passage: |-
      Tanzania’s Lake Natron has no outlet, so water leaves it mainly by evaporating. The sodium carbonate and other salts that streams and hot springs carry in from the surrounding volcanic ______ the lake too alkaline for most animals, though lesser flamingos nest there in enormous numbers.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'rock, make'
        mistake: |-
          A speaker might pause here, but no earlier comma in this sentence opened an aside. This one would just split the subject from its verb.
      - text: 'rock make'
        correct: true
      - text: 'rock; they make'
        mistake: |-
          “Carry” can make the first part seem complete, but that verb belongs to “streams and hot springs.” The salts have no verb before the semicolon, so it follows a fragment.
      - text: 'rock—make'
        mistake: |-
          A dash could close an interruption that another dash had opened. There is none here, and the clause beginning with “that” is an essential part of the subject.
    rationale: |-
      The subject is “the sodium carbonate and other salts,” and its verb is “make.” The words in between, starting with “that,” specify which salts and are not an aside. No punctuation belongs between the subject and the verb.
      Be suspicious of any mark that you want only because the sentence feels long. Each one needs a grammatical job.

  - id: bnd-023
    difficulty: hard
    topic: bus bunching
    passage: |-
      To keep buses evenly spaced, many transit agencies have drivers pause at designated stops. Impatient riders seldom consider how much worse service could ______ abandoned, as some of those riders urge, what begins as a trivial delay, the kind a single large crowd can cause, would often grow until several buses arrived together.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'be if the pauses were'
        mistake: |-
          This reads perfectly as far as “urge.” Then a second main clause, “what begins as a trivial delay…would often grow,” arrives with only a comma to attach it.
      - text: 'be were the pauses'
        mistake: |-
          “Were the pauses abandoned” does mean “if they were abandoned.” Tying it to the first clause, however, leaves no boundary ahead of the second main clause, whose verb is “would often grow.”
      - text: 'be, were the pauses'
        mistake: |-
          Commas make the condition look like an aside. Remove it and two independent clauses remain, one about riders and one about a delay, with only a comma between them.
      - text: 'be: were the pauses'
        correct: true
    rationale: |-
      There are two main clauses. One is “riders seldom consider how much worse service could be.” The other is disguised: its subject is “what begins as a trivial delay,” and its verb is “would often grow.” “Were the pauses abandoned,” meaning “if they were abandoned,” introduces that second clause, which explains the first. A colon marks the boundary.
      Count the main clauses before deciding which one a condition belongs to.

  - id: bnd-024
    difficulty: medium
    topic: ocean internal waves
    passage: |-
      Internal waves travel beneath the ocean’s surface, along the boundaries between layers of water with different densities. Oceanographers can nevertheless spot the largest of them in satellite ______ the currents that these waves generate, though centered far below, create alternating bands of rough and smooth water on top.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'images. Because'
        mistake: |-
          A sentence may begin with “because” if a main clause follows. None does here: the commas only enclose “though centered far below,” so the result is a fragment.
      - text: 'images because'
        correct: true
      - text: 'images; because'
        mistake: |-
          The second half is long enough to look independent, but “because” makes all of it dependent, and a semicolon requires an independent clause on both sides.
      - text: 'images,'
        mistake: |-
          Dropping “because” turns the explanation into an independent clause, “the currents…create alternating bands.” Joining it to the first clause with just a comma is a splice.
    rationale: |-
      The main clause says that oceanographers can spot the waves. The rest gives the reason: “because the currents…create alternating bands.” A “because” clause depends on the main clause, and when it comes second and supplies the reason, it attaches with no punctuation.
      Before starting a new sentence with “because,” make sure that a main clause follows it.

  - id: bnd-025
    difficulty: easy
    topic: Córdoba’s caliphal libraries
    passage: |-
      In the tenth century, the caliph al-Hakam II assembled one of the world’s great libraries in Córdoba, in what is now Spain. His agents traveled to distant cities and brought back books on subjects such as ______ and astronomy for scholars at the court to study.
    stem: |-
      Which choice completes the text so that it conforms to the conventions of Standard English?
    choices:
      - text: 'history; medicine,'
        mistake: |-
          Semicolons are for lists whose items contain commas of their own. These items are single words, and mixing two kinds of separator makes the list uneven.
      - text: 'history, medicine,'
        correct: true
      - text: 'history medicine,'
        mistake: |-
          Leaving out the first comma merges two separate subjects into one, as if the agents had bought books about something called “history medicine.”
      - text: 'history, medicine:'
        mistake: |-
          Colons are associated with lists, but they come before a list begins. This one interrupts the series just ahead of its last item.
    rationale: |-
      The sentence names three subjects: history, medicine, and astronomy. In a simple series of three or more items, commas separate the items, and “and” comes before the last one.
      Count the items and check whether any has a comma inside it. If none does, plain commas are all that the list needs.
